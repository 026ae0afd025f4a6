import {fileURLToPath} from 'node:url';
import {buildPreview} from './build.js';

await buildPreview(fileURLToPath(new URL('../out/preview', import.meta.url)));
