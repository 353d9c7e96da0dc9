import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { MARK_SHAPES, MARK_SVG, markColors } from '@spinehound/tokens';
import sharp from 'sharp';

const WEB_ICONS = 'apps/web/public/icons';
const IOS_ICONS = 'apps/mobile/ios/Spinehound/Images.xcassets/AppIcon.appiconset';
const ANDROID_RESOURCES = 'apps/mobile/android/app/src/main/res';
const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

async function writeRoundedIcon(path: string, size: number): Promise<void> {
  await sharp(Buffer.from(MARK_SVG)).resize(size).toFile(path);
}

/** Writes an opaque square for the system to mask. `margin` is in units of the mark's view box. */
async function writeFullBleedIcon(path: string, size: number, margin: number): Promise<void> {
  const side = 64 + 2 * margin;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${-margin} ${-margin} ${side} ${side}">${MARK_SHAPES}</svg>`;
  mkdirSync(dirname(path), { recursive: true });
  await sharp(Buffer.from(svg))
    .resize(size)
    .flatten({ background: markColors.background })
    .toFile(path);
}

writeFileSync(`${WEB_ICONS}/icon.svg`, `${MARK_SVG}\n`);
await writeRoundedIcon(`${WEB_ICONS}/icon-192.png`, 192);
await writeRoundedIcon(`${WEB_ICONS}/icon-512.png`, 512);
await writeFullBleedIcon(`${WEB_ICONS}/icon-maskable-512.png`, 512, 8);
await writeFullBleedIcon(`${WEB_ICONS}/apple-touch-icon.png`, 180, 0);
await writeFullBleedIcon(`${IOS_ICONS}/AppIcon.png`, 1024, 0);
for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
  const directory = `${ANDROID_RESOURCES}/mipmap-${density}`;
  await writeFullBleedIcon(`${directory}/ic_launcher_foreground.png`, 108 * scale, 20);
  await writeRoundedIcon(`${directory}/ic_launcher.png`, 48 * scale);
}
