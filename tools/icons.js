// `npm run icons` draws assets/icon.svg into the icons of both native projects.
import {readFileSync} from 'node:fs';
import {chromium} from '@playwright/test';
import {palettes} from '../src/theme/palettes.js';
import {launchOptions} from './setup/chromium.js';

const IOS = 'ios/FlyTyingTracker/Images.xcassets';
const DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

const svg = readFileSync('assets/icon.svg', 'utf8');
const browser = await chromium.launch(launchOptions());
const page = await browser.newPage();

/** An adaptive icon's foreground has a margin and no ground; the others are cropped and filled. */
async function draw(path, size, {foreground, corner = 0} = {}) {
  const ground = foreground ? '' : `background:${palettes.light.action};border-radius:${corner}%`;
  const art = foreground ? svg : svg.replace('0 0 108 108', '16 12 76 76');
  await page.setViewportSize({width: size, height: size});
  await page.setContent(`<body style="margin:0"><div style="${ground};line-height:0">${art}</div>`);
  await page.screenshot({path, omitBackground: foreground || corner > 0});
}

await draw(`${IOS}/AppIcon.appiconset/icon.png`, 1024);
await draw(`${IOS}/Launch.imageset/launch.png`, 360, {corner: 22});
for (const [density, scale] of Object.entries(DENSITIES)) {
  const folder = `android/app/src/main/res/mipmap-${density}`;
  await draw(`${folder}/ic_launcher.png`, 48 * scale, {corner: 22});
  await draw(`${folder}/ic_launcher_foreground.png`, 108 * scale, {foreground: true});
}
await browser.close();
