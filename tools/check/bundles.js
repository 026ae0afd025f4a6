// Builds each platform's release bundle, compiles it with hermesc, and generates its native specs.
import {execFileSync} from 'node:child_process';
import {mkdirSync, readdirSync, statSync} from 'node:fs';

const HERMESC = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const reactNative = (...args) =>
  execFileSync(process.execPath, ['node_modules/react-native/cli.js', ...args], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });

for (const platform of ['android', 'ios']) {
  const folder = `out/${platform}`;
  mkdirSync(folder, {recursive: true});
  reactNative(
    'bundle',
    '--platform',
    platform,
    '--dev',
    'false',
    '--entry-file',
    'index.js',
    '--bundle-output',
    `${folder}/index.bundle`,
    '--assets-dest',
    folder,
  );
  execFileSync(
    `node_modules/hermes-compiler/hermesc/${HERMESC[process.platform]}`,
    ['-O', '-w', '-emit-binary', '-out', `${folder}/index.hbc`, `${folder}/index.bundle`],
    {stdio: 'inherit'},
  );

  reactNative('codegen', '--platform', platform, '--outputPath', `${folder}/codegen`);
  const generated = readdirSync(`${folder}/codegen`, {recursive: true}).join('\n').toLowerCase();
  const missing = ['rnscreens', 'rnsvg', 'asyncstorage', 'rngesturehandler'].filter(
    spec => !generated.includes(spec),
  );
  if (missing.length) throw new Error(`Codegen for ${platform} left out ${missing}`);
  console.log(
    `${platform}: ${(statSync(`${folder}/index.hbc`).size / 1e6).toFixed(1)} MB of Hermes bytecode, specs generated`,
  );
}
