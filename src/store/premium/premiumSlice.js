import {createSlice} from '@reduxjs/toolkit';
import {NO_ENTITLEMENT} from '../../utils/premium/entitlement.js';

export const premiumSlice = createSlice({
  name: 'premium',
  initialState: {entitlement: NO_ENTITLEMENT},
  reducers: {
    entitlementChecked(state, {payload}) {
      state.entitlement = payload;
    },
  },
});

export const {entitlementChecked} = premiumSlice.actions;
export const selectEntitlement = state => state.premium.entitlement;
