import {createSelector} from '@reduxjs/toolkit';
import {resolvePlaces} from '../../utils/places/places.js';
import {selectLive, selectTable} from '../records/selectors.js';

const selectResolved = createSelector([selectTable.location], resolvePlaces);

export const selectPlaces = state => selectResolved(state).places;

/** `placeOf(material.locationId)` is the place that the user sees the material in. */
export const selectPlaceOf = state => selectResolved(state).placeOf;

/** The places as choices for a SelectField or FilterChip. */
export const selectPlaceOptions = createSelector([selectPlaces], places =>
  places.map(({id, name}) => ({value: id, label: name})),
);

/** How many materials each place holds, by the place's id. */
export const selectPlaceCounts = createSelector(
  [selectLive.material, selectPlaceOf],
  (materials, placeOf) => {
    const counts = new Map();
    for (const {locationId} of materials) {
      const {id} = placeOf(locationId);
      counts.set(id, (counts.get(id) ?? 0) + 1);
    }
    return counts;
  },
);
