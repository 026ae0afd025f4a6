import {writeFileSync} from 'node:fs';
import {compileProjectChart} from './compile.js';

const hooks = compileProjectChart();
writeFileSync(
  'assets/hooks.json',
  `[\n${hooks.map(hook => JSON.stringify(hook)).join(',\n')}\n]\n`,
);
console.log(`assets/hooks.json: ${hooks.length} hooks`);
