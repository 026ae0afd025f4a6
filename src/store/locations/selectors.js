import {createSelector} from '@reduxjs/toolkit';
import {resolvePlaces} from '../../utils/places/places.js';
import {selectTable} from '../records/selectors.js';

const selectResolved = createSelector([selectTable.location], resolvePlaces);

export const selectPlaces = state => selectResolved(state).places;

/** `placeOf(material.locationId)` is the place that the user sees the material in. */
export const selectPlaceOf = state => selectResolved(state).placeOf;
