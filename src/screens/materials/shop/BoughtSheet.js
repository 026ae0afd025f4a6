import {useState} from 'react';
import {useSelector} from 'react-redux';
import {Chip} from '../../../common/controls/Chip.js';
import {ChipRow} from '../../../common/controls/ChipRow.js';
import {Field} from '../../../common/controls/Field.js';
import {Labelled} from '../../../common/controls/Labelled.js';
import {ConfirmSheet} from '../../../common/layout/ConfirmSheet.js';
import {selectPlaceOf} from '../../../store/locations/selectors.js';
import {materialLabel} from '../../../utils/materials/describe.js';
import {formatQuantity, parseQuantity} from '../../../utils/materials/quantity.js';
import {isSoldByCount, PACKET_COUNTS, usualAmount} from '../../../utils/materials/restock.js';

/** How many of an item were bought, and which of its places they go in. */
export function BoughtSheet({item: {materials}, query, onAdd, onClose}) {
  const placeOf = useSelector(selectPlaceOf);
  const [into, setInto] = useState(materials[0]);
  const [typed, setTyped] = useState(String(usualAmount(into, query)));
  const [error, setError] = useState(null);

  const confirm = () => {
    const amount = parseQuantity(typed);
    setError(amount > 0 ? onAdd(into, amount) : 'Enter a number above 0');
  };

  return (
    <ConfirmSheet
      title="Bought it"
      message={materialLabel(into)}
      kind="primary"
      confirmLabel="Add to stash"
      onConfirm={confirm}
      onCancel={onClose}>
      <Field
        label={`How many (${into.unit})`}
        inputMode="decimal"
        selectTextOnFocus
        value={typed}
        error={error}
        onChangeText={setTyped}
        onSubmitEditing={confirm}
      />
      {isSoldByCount(into) ? (
        <ChipRow role="radiogroup" aria-label="Packet size">
          {PACKET_COUNTS.map(String).map(count => (
            <Chip
              key={count}
              role="radio"
              label={count}
              selected={typed === count}
              onPress={() => setTyped(count)}
            />
          ))}
        </ChipRow>
      ) : null}
      {materials.length > 1 ? (
        <Labelled label="Goes in">
          <ChipRow role="radiogroup" aria-label="Goes in">
            {materials.map(material => (
              <Chip
                key={material.id}
                role="radio"
                label={`${placeOf(material.locationId).name} (${formatQuantity(material.quantity, material.unit)})`}
                selected={material.id === into.id}
                onPress={() => setInto(material)}
              />
            ))}
          </ChipRow>
        </Labelled>
      ) : null}
    </ConfirmSheet>
  );
}
