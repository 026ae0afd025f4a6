import {isPremium} from '../../utils/premium/entitlement.js';
import {FREE_LIMITS} from '../../utils/premium/freeLimits.js';
import {selectLive} from '../records/selectors.js';
import {selectEntitlement} from './premiumSlice.js';

// Thunks and not selectors, because the answer depends on the clock.

export const hasPremium = () => (dispatch, getState, api) =>
  isPremium(selectEntitlement(getState()), api.now());

export const canAdd =
  (type, count = 1) =>
  (dispatch, getState) =>
    !(type in FREE_LIMITS) ||
    dispatch(hasPremium()) ||
    selectLive[type](getState()).length + count <= FREE_LIMITS[type];
