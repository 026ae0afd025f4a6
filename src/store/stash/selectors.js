import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import {createStash} from '../../utils/stash/stashIndex.js';
import {selectCatalogue} from '../hooks/catalogue.js';
import {selectOwnedHooks} from '../hooks/selectors.js';
import {selectLive} from '../records/selectors.js';

/** Follows the records, not the typing. Only the newest index may be asked: they share their parts. */
export const createStashSelector = () =>
  createSelector([selectLive.material, selectCatalogue, selectOwnedHooks], createStash(), {
    memoize: lruMemoize,
    argsMemoize: lruMemoize,
  });

export const selectStashIndex = createStashSelector();
