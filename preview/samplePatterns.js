import recipes from '../data/recipes.json';
import {chart} from '../src/store/hooks/catalogue.js';
import {savePattern} from '../src/store/patterns/editPatterns.js';
import {selectStashIndex} from '../src/store/stash/selectors.js';
import {findHook} from '../src/utils/hooks/lookup.js';
import {lineFields} from '../src/utils/patterns/lines.js';
import {suggestMaterials} from '../src/utils/stash/search.js';
import {capitalised} from '../src/utils/text/phrases.js';

// Published recipes, entered as a tier would. With `link`, the first suggestion is taken.
const CHOSEN = [
  {name: 'Woolly Bugger', hook: 'Daiichi 2220', size: '4', link: true},
  {name: 'Zebra Midge', hook: 'Tiemco 2487', size: '18', link: true},
  {name: 'The Usual', hook: 'Mustad 94840', size: '18', link: true},
  {name: 'Prince Nymph', hook: 'Daiichi 1720', size: '12', link: false},
  {name: "Griffith's Gnat", hook: 'Daiichi 1100', size: '18', link: true},
];

export function addSamplePatterns(dispatch, getState) {
  for (const {name, hook, size, link} of CHOSEN) {
    const recipe = recipes.find(each => each.name === name);
    const rest = recipe.lines.map(({role, material: description, ...traits}) => {
      const text = {...traits, description};
      const [item] = link ? suggestMaterials(selectStashIndex(getState()), text, 1) : [];
      return {
        role: capitalised(role),
        ...(item ? lineFields.material(item.materials[0]) : lineFields.text(text)),
      };
    });
    const hookLine = {
      role: 'Hook',
      ...lineFields.hook({hookId: findHook(chart, '', hook).id, hookSize: size}),
    };
    const lines = [hookLine, ...rest].map(line => ({...line, quantityNeeded: 1}));
    dispatch(
      savePattern({
        form: {name, notes: `Recipe from ${recipe.address}`, lines},
        initial: {lines: []},
      }),
    );
  }
}
