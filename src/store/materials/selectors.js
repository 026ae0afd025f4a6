import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import {sortMaterials} from '../../utils/materials/listOrder.js';
import {shoppingList} from '../../utils/materials/shoppingList.js';
import {selectMissingNeeds} from '../patterns/selectors.js';
import {selectLive} from '../records/selectors.js';

const latestOnly = {memoize: lruMemoize};
let lastSorted;

export const selectSortedMaterials = createSelector(
  [selectLive.material],
  materials => (lastSorted = sortMaterials(materials, lastSorted)),
  latestOnly,
);

export const selectShoppingList = createSelector(
  [selectSortedMaterials, selectMissingNeeds],
  shoppingList,
  latestOnly,
);
