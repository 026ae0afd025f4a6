import {entitlementChecked} from './premiumSlice.js';

export const getProducts = () => async (dispatch, getState, api) =>
  (await api.billing.getProducts()).products;

/** Resolves to the entitlement, `{cancelled}` or `{failed, message}`. */
export const purchase = plan => async (dispatch, getState, api) => {
  const result = await api.billing.purchase(plan);
  if (result.premium) dispatch(entitlementChecked(result));
  return result;
};

/** Resolves to the entitlement or `{failed, message}`, in which case the cached one stands. */
export const renewEntitlement = () => (dispatch, getState, api) =>
  api.billing.restore().then(
    entitlement => dispatch(entitlementChecked(entitlement)).payload,
    error => ({failed: true, message: error.message}),
  );
