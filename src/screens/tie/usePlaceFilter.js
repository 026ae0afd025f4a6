import {useState} from 'react';
import {useSelector} from 'react-redux';
import {ChipRow} from '../../common/controls/ChipRow.js';
import {FilterChip} from '../../common/controls/Select.js';
import {selectPlaceOptions} from '../../store/locations/selectors.js';

/** The place to check against (null is all of them), and the control that chooses it. */
export function usePlaceFilter(initialId = null) {
  const places = useSelector(selectPlaceOptions);
  const [chosen, setChosen] = useState(initialId);
  const placeId = places.some(({value}) => value === chosen) ? chosen : null;
  const control = (
    <ChipRow>
      <FilterChip
        label="Location"
        anyLabel="All places"
        idleLabel="All places"
        options={places}
        value={placeId}
        onChange={setChosen}
      />
    </ChipRow>
  );
  return [placeId, control];
}
