import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import {foldCase} from '../../utils/materials/twins.js';
import {linesByPattern} from '../../utils/patterns/lines.js';
import {missingNeeds} from '../../utils/patterns/missingNeeds.js';
import {createSupply} from '../../utils/patterns/supply.js';
import {selectCatalogue} from '../hooks/catalogue.js';
import {selectOwnedHooks} from '../hooks/selectors.js';
import {selectPlaceOf, selectPlaces} from '../locations/selectors.js';
import {selectLive, selectTable} from '../records/selectors.js';

const latestOnly = {memoize: lruMemoize};

export const selectPatterns = createSelector(
  [selectLive.pattern],
  patterns => [...patterns].sort((a, b) => (foldCase(a.name) < foldCase(b.name) ? -1 : 1)),
  latestOnly,
);

export const selectLinesByPattern = createSelector(
  [selectLive.recipeLine],
  linesByPattern,
  latestOnly,
);

export const selectBench = createSelector(
  [
    selectLive.material,
    selectTable.material,
    selectCatalogue,
    selectOwnedHooks,
    selectPlaces,
    selectPlaceOf,
  ],
  (materials, materialsById, catalogue, owned, places, placeOf) => ({
    supply: createSupply(materials),
    materialsById,
    catalogue,
    owned,
    places,
    placeOf,
  }),
  latestOnly,
);

export const selectMissingNeeds = createSelector(
  [selectBench, selectPatterns, selectLinesByPattern],
  missingNeeds,
  latestOnly,
);

export const selectPatternNamesUsing = (state, materialId) =>
  selectPatterns(state)
    .filter(({id}) =>
      selectLinesByPattern(state)
        .get(id)
        ?.some(line => line.materialId === materialId),
    )
    .map(pattern => pattern.name);
