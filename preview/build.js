import {readdirSync} from 'node:fs';
import {fileURLToPath} from 'node:url';
import {transformAsync} from '@babel/core';
import {build, normalizePath} from 'vite';

const here = path => normalizePath(fileURLToPath(new URL(path, import.meta.url)));

// `.ios.js` comes last, for the one component that has only phone versions: the scanner.
const extensions = ['.web.js', '.mjs', '.js', '.json', '.ios.js'];
const UNCOMPILED_LIBRARIES =
  /node_modules\/react-native-(draggable-flatlist|reanimated|worklets|gesture-handler|qrcode-svg|confirmation-code-field)\/.*\.js$/;

/** standins/NAME.js takes the place of the package NAME. */
const standIns = readdirSync(here('standins'), {recursive: true})
  .map(normalizePath)
  .filter(file => file.endsWith('.js'))
  .map(file => ({
    find: new RegExp(`^${file.slice(0, -3)}$`),
    replacement: here(`standins/${file}`),
  }));

const isOurs = id =>
  id.endsWith('.js') && !id.slice(here('..').length - 1).includes('node_modules');

const babel = {
  name: 'jsx-and-worklets',
  enforce: 'pre',
  transform(source, id) {
    if (id.startsWith('\0') || !(isOurs(id) || UNCOMPILED_LIBRARIES.test(id))) return null;
    return transformAsync(source, {
      filename: id,
      babelrc: false,
      configFile: false,
      plugins: [
        ['@babel/plugin-transform-react-jsx', {runtime: 'automatic'}],
        // Without this there is no error, but dragging reorders nothing.
        'react-native-worklets/plugin',
      ],
    }).then(({code}) => code);
  },
};

/** Builds the app's own source for a browser into `outDir`. */
export function buildPreview(outDir) {
  return build({
    configFile: false,
    root: here('.'),
    logLevel: 'error',
    plugins: [babel],
    define: {__DEV__: 'false', global: 'globalThis'},
    resolve: {
      extensions,
      alias: [
        ...standIns,
        {find: /^\.\/buildSettings\.js$/, replacement: here('buildSettings.js')},
      ],
    },
    build: {outDir, emptyOutDir: true, minify: false, reportCompressedSize: false},
  });
}
