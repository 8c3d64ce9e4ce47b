// Draws the pictures in assets/. Run it after changing the vial: npx tsx dev/drawIcons.mts
import { join } from 'node:path';

import sharp from 'sharp';

const GLASS =
  'M437 280h150v34c0 44 97 50 97 136v300a76 76 0 0 1-76 76H416a76 76 0 0 1-76-76V450c0-86 97-92 97-136z';
const CAP = '<rect x="402" y="198" width="220" height="88" rx="24"/>';
const LABEL = '<rect x="340" y="508" width="344" height="204"/>';

// Three linked hand-overs that read as a tick.
const trail = (color: string): string => `
  <path d="M428 610l56 50 112-100" fill="none" stroke="${color}" stroke-width="16"/>
  <g fill="${color}">
    <circle cx="428" cy="610" r="24"/><circle cx="484" cy="660" r="24"/><circle cx="596" cy="560" r="24"/>
  </g>`;

const vial = (capColor: string): string => `
  <linearGradient id="amber" x2="1" y2="1">
    <stop stop-color="#FBBF24"/><stop offset="1" stop-color="#D97706"/>
  </linearGradient>
  <path d="${GLASS}" fill="url(#amber)"/>
  <path d="M382 470c0-46 14-60 48-80" fill="none" stroke="#FEF3C7" stroke-width="18" stroke-linecap="round"/>
  <g fill="${capColor}">${CAP}</g>
  <g fill="#FEF3C7">${LABEL}</g>
  ${trail('#78350F')}`;

const SILHOUETTE = `
  <mask id="shape"><g fill="white"><path d="${GLASS}"/>${CAP}</g>${LABEL}${trail('white')}</mask>
  <rect width="1024" height="1024" fill="white" mask="url(#shape)"/>`;

const GROUND = '<rect width="1024" height="1024" fill="#78350F"/>';

const scaled = (scale: number, shapes: string): string =>
  `<g transform="translate(512 512) scale(${scale}) translate(-512 -512)">${shapes}</g>`;

const draw = (shapes: string): sharp.Sharp =>
  sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024">${shapes}</svg>`),
  );

// Android's launchers may crop everything outside the middle 61%.
const LAUNCHER_SCALE = 0.76;

const pictures = {
  // The App Store refuses an icon with an alpha channel.
  'icon.png': draw(GROUND + scaled(1.14, vial('#FAF7F2'))).removeAlpha(),
  'adaptive-icon.png': draw(scaled(LAUNCHER_SCALE, vial('#FAF7F2'))),
  'monochrome-icon.png': draw(scaled(LAUNCHER_SCALE, SILHOUETTE)),
  'alert-icon.png': draw(scaled(1.5, SILHOUETTE)).resize(96),
  'splash-icon.png': draw(scaled(1.2, vial('#78350F'))),
};

for (const [name, picture] of Object.entries(pictures)) {
  await picture.toFile(join(import.meta.dirname, '../assets', name));
}
