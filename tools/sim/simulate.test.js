import {RULES, simulate} from './simulate.js';

test('seeded histories lose nothing and end alike', async () => {
  expect(await simulate({histories: 25, seed: 7})).toEqual({histories: 25, lost: 0, diverged: 0});
});

test.each(Object.keys(RULES))('without the rule %s, the simulation fails', async without => {
  let failures = 0;
  for (let seed = 1; seed <= 40 && !failures; seed++) {
    const {lost, diverged} = await simulate({histories: 5, seed, without});
    failures += lost + diverged;
  }
  expect(failures).toBeGreaterThan(0);
});
