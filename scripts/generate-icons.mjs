// Renders the iOS and Android icons from src/assets/logo.svg: a background <rect> and a symbol, 48 units wide.
import {readFileSync} from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const ANDROID_DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

function setViewBox(svg, viewBox) {
  return svg.replace(/viewBox="[^"]*"/, `viewBox="${viewBox}"`);
}

function renderSvg(svg, sizePx) {
  return sharp(Buffer.from(svg)).resize(sizePx, sizePx);
}

process.chdir(path.resolve(import.meta.dirname, '..'));
const logo = readFileSync('src/assets/logo.svg', 'utf8');
const symbol = logo.replace(/<rect[^>]*>/, '');

// iOS rounds the corners itself, and the App Store refuses an alpha channel.
await renderSvg(logo.replace(/ rx="[^"]*"/, ''), 1024)
  .removeAlpha()
  .toFile('ios/Coolside/Images.xcassets/AppIcon.appiconset/AppIcon.png');

for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
  await renderSvg(logo, 48 * scale).toFile(
    `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`,
  );
  // A launcher displays the central 72 dp of an adaptive icon's 108 dp.
  await renderSvg(setViewBox(symbol, '-12 -12 72 72'), 108 * scale).toFile(
    `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher_foreground.png`,
  );
  // Android uses only the alpha channel of a notification icon.
  await renderSvg(setViewBox(symbol, '8 8 32 32'), 24 * scale).toFile(
    `${ANDROID_RESOURCES}/drawable-${density}/ic_notification.png`,
  );
}
