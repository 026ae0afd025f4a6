import {fileURLToPath} from 'node:url';
import {buildPreview} from './build.js';
import {servePreview} from './serve.js';

const inOut = path => fileURLToPath(new URL(`../out/${path}`, import.meta.url));

await buildPreview(inOut('preview'));
const {address} = await servePreview({
  builtDir: inOut('preview'),
  dataDir: inOut('preview-data'),
  port: Number(process.env.PORT ?? 5173),
});
console.log(`Fresh install:  ${address}/\nSample bench:   ${address}/?bench=sample`);
