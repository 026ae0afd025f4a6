import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import {ownedHooksOf} from '../../utils/hooks/owned.js';
import {selectLive} from '../records/selectors.js';

export const selectOwnedHooks = createSelector([selectLive.material], ownedHooksOf, {
  memoize: lruMemoize,
});
