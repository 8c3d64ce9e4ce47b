import sharp from 'sharp';

/** Returns a function that rasterizes `shapes` on its first call and caches the encoded image. */
function defineImage(format: 'png' | 'jpeg', width: number, height: number, shapes: string) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes}</svg>`;
  let image: Promise<Buffer> | undefined;
  return () => (image ??= sharp(Buffer.from(svg)).toFormat(format).toBuffer());
}

export const drawSignature = defineImage(
  'png',
  300,
  100,
  '<path d="M20 70C60 0 80 110 130 50S200 90 280 30" fill="none" stroke="#111" stroke-width="3"/>',
);
export const drawBlankPad = defineImage('png', 300, 100, '');
export const drawDot = defineImage('png', 300, 100, '<circle cx="150" cy="50" r="3"/>');
export const drawPhoto = defineImage(
  'jpeg',
  96,
  96,
  '<rect width="96" height="96" fill="#cde"/><circle cx="48" cy="38" r="18" fill="#567"/><circle cx="48" cy="100" r="38" fill="#567"/>',
);
