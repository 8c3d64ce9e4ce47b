import sharp from 'sharp';

function draw(width: number, height: number, shapes: string) {
  return sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes}</svg>`,
    ),
  );
}

export const drawSignature = () =>
  draw(
    300,
    100,
    '<path d="M20 70C60 0 80 110 130 50S200 90 280 30" fill="none" stroke="#111" stroke-width="3"/>',
  )
    .png()
    .toBuffer();
export const drawBlankPad = () => draw(300, 100, '').png().toBuffer();
export const drawDot = () => draw(300, 100, '<circle cx="150" cy="50" r="3"/>').png().toBuffer();
export const drawPhoto = () =>
  draw(
    96,
    96,
    '<rect width="96" height="96" fill="#cde"/><circle cx="48" cy="38" r="18" fill="#567"/><circle cx="48" cy="100" r="38" fill="#567"/>',
  )
    .jpeg()
    .toBuffer();
