import {fakeAsyncStorage} from '../../../test/fakes/asyncStorage.js';
import {openTestStore} from '../../../test/testStore.js';
import {hasPremium} from '../../store/premium/allowance.js';
import {purchase, renewEntitlement} from '../../store/premium/purchases.js';
import {createLocalBilling} from './localBilling.js';

const DAY_MS = 24 * 60 * 60 * 1000;

async function setUp() {
  const world = {day: 0, behaviour: 'succeed'};
  const now = () => Date.parse('2027-02-01') + world.day * DAY_MS;
  const billing = createLocalBilling({
    storage: fakeAsyncStorage(),
    now,
    behaviour: () => world.behaviour,
  });
  const {dispatch} = await openTestStore({api: {now, billing}});
  async function premiumOn(day) {
    world.day = day;
    await dispatch(renewEntitlement());
    return dispatch(hasPremium());
  }
  return {world, dispatch, premiumOn};
}

test.each(['cancel', 'fail'])('a purchase that ends in %s changes nothing', async behaviour => {
  const {world, dispatch, premiumOn} = await setUp();
  world.behaviour = behaviour;
  await dispatch(purchase('lifetime'));
  world.behaviour = 'succeed';
  expect(await premiumOn(0)).toBe(false);
});

test('a monthly plan lapses', async () => {
  const {dispatch, premiumOn} = await setUp();
  await dispatch(purchase('monthly'));
  expect([await premiumOn(29), await premiumOn(30)]).toEqual([true, false]);
});

test('an entitlement is trusted for seven days without a check, and comes back with one', async () => {
  const {world, dispatch, premiumOn} = await setUp();
  await dispatch(purchase('lifetime'));
  world.behaviour = 'fail';
  expect([await premiumOn(7), await premiumOn(7.01)]).toEqual([true, false]);
  world.behaviour = 'succeed';
  expect(await premiumOn(8)).toBe(true);
});
