import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {buildPreview} from '../../preview/build.js';
import {servePreview} from '../../preview/serve.js';

/** Builds and serves a preview of its own at PREVIEW_URL. Returns the function that removes it. */
export default async function startPreview() {
  const folder = mkdtempSync(join(tmpdir(), 'preview-'));
  const builtDir = join(folder, 'built');
  await buildPreview(builtDir);
  const {address, close} = await servePreview({builtDir, dataDir: join(folder, 'data'), port: 0});
  process.env.PREVIEW_URL = address;
  return async () => {
    await close();
    rmSync(folder, {recursive: true});
  };
}
