// Draws the logo and every icon made from it: `npm run icons -w app`.
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { lightPalette } from '../src/Theme/palettes.js';

const { header: BLUE, onHeader: WHITE } = lightPalette;
const APP = path.dirname(import.meta.dirname);
const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/FleetField/Images.xcassets';
const WEB = 'web/public/icons';
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

// A map pin with a tick cut out of it, centred in a square of 100.
const pin = scale => `
  <mask id="tick">
    <rect width="100" height="100" fill="white"/>
    <path d="M38.5 42.5l8 8 15-16" fill="none" stroke="black" stroke-width="7"
      stroke-linecap="round" stroke-linejoin="round"/>
  </mask>
  <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
    <path mask="url(#tick)" fill="${WHITE}"
      d="M50 16a26 26 0 0 1 26 26c0 16-14 30-23.5 41a3.3 3.3 0 0 1-5 0C38 72 24 58 24 42a26 26 0 0 1 26-26z"/>
  </g>`;
const tile = radius =>
  `<rect width="100" height="100" rx="${radius}" fill="${BLUE}"/>${pin(1)}`;

// The icon font has no motorbike. The app tints this as it does an icon.
const MOTORBIKE = `
  <g fill="none" stroke="black" stroke-width="7" stroke-linecap="round"
    stroke-linejoin="round">
    <circle cx="19" cy="67" r="14"/><circle cx="81" cy="67" r="14"/>
    <path d="M81 67L65 22H55M19 67h22"/>
    <path fill="black" d="M8 38h18l10 5 11-7h22l2 7-13 12-4 12H42l-6-17z"/>
  </g>`;

const draw = async (file, pixels, shapes, { opaque = false } = {}) => {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100"
    width="${pixels}" height="${pixels}">${shapes}</svg>`;
  const image = sharp(Buffer.from(svg));
  const target = path.join(APP, file);
  await mkdir(path.dirname(target), { recursive: true });
  await (opaque ? image.removeAlpha() : image).png().toFile(target);
};

await draw('assets/logo.png', 288, tile(22));
await draw(`${WEB}/rounded-192.png`, 192, tile(22));
await draw(`${WEB}/rounded-512.png`, 512, tile(22));
// The phone gives these two its own shape.
await draw(`${WEB}/square-180.png`, 180, tile(0));
await draw(`${WEB}/square-512.png`, 512, tile(0));
await draw('assets/motorbike.png', 96, MOTORBIKE);
// The App Store refuses an icon that has an alpha channel.
await draw(`${IOS}/AppIcon.appiconset/icon.png`, 1024, tile(0), {
  opaque: true,
});
await draw(`${IOS}/LaunchLogo.imageset/logo.png`, 480, pin(1));
for (const [density, scale] of Object.entries(DENSITIES)) {
  const mipmap = `${ANDROID}/mipmap-${density}`;
  await draw(`${mipmap}/ic_launcher.png`, 48 * scale, tile(22));
  // A launcher shows only the middle two thirds of an adaptive icon.
  await draw(`${mipmap}/ic_launcher_foreground.png`, 108 * scale, pin(2 / 3));
  await draw(
    `${ANDROID}/drawable-${density}/ic_notification.png`,
    24 * scale,
    pin(1.3),
  );
}
