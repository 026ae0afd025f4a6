import {createSelector} from '@reduxjs/toolkit';
import hooks from '../../../assets/hooks.json' with {type: 'json'};
import {buildCatalogue, readChart} from '../../utils/hooks/catalogue.js';
import {selectTable} from '../records/selectors.js';

/** The bundled chart alone. It never enters the saved state. */
export const chart = buildCatalogue(readChart(hooks));

export const selectCatalogue = createSelector([selectTable.customHook], customHooks =>
  Object.keys(customHooks).length ? buildCatalogue(chart.hooks, customHooks) : chart,
);
