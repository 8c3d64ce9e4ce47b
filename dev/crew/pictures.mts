import { createHash } from 'node:crypto';

import sharp from 'sharp';

const drawn = new Map<string, Promise<Buffer>>();

function draw(width: number, height: number, shapes: string): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes}</svg>`;
  const picture = drawn.get(svg) ?? sharp(Buffer.from(svg)).png().toBuffer();
  drawn.set(svg, picture);
  return picture;
}

/** Numbers from 0 to 1 that are always the same for one name. */
function traitsOf(name: string): number[] {
  return [...createHash('sha256').update(name).digest()].map((byte) => byte / 256);
}

export function signatureOf(name: string): Promise<Buffer> {
  const loops = traitsOf(name)
    .slice(0, 8)
    .map((trait, index) => {
      const rise = index % 4 === 0 ? 70 + trait * 20 : trait * 70 - 18;
      return `c${20 + trait * 25} ${-rise} ${trait * 12 - 16} ${-rise} 16 0q5 7 10 0`;
    });
  return draw(
    300,
    120,
    `<rect width="300" height="120" fill="#fff"/><path d="M28 86${loops.join('')}q20 -4 40 -18" fill="none" stroke="#1c1917" stroke-width="3" stroke-linecap="round" stroke-linejoin="round"/>`,
  );
}

export function portraitOf(name: string): Promise<Buffer> {
  const hue = Math.round((traitsOf(name)[0] ?? 0) * 360);
  return draw(
    160,
    160,
    `<rect width="160" height="160" fill="hsl(${hue},28%,88%)"/><g fill="hsl(${hue},18%,56%)"><circle cx="80" cy="62" r="28"/><ellipse cx="80" cy="156" rx="58" ry="56"/></g>`,
  );
}
