import QRCode from 'qrcode';

import type { Html } from './html';

/** A QR code with its quiet zone, as an SVG that fills the width of its parent. */
export async function qrSvg(text: string): Promise<Html> {
  return { markup: await QRCode.toString(text, { type: 'svg' }) };
}
