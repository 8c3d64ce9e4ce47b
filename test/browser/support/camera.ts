import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import bwipjs from 'bwip-js/node';
import sharp from 'sharp';

const WIDTH = 480;
const HEIGHT = 360;
const BLANK = Buffer.alloc(WIDTH * HEIGHT, 96);

type Symbology = 'qrcode' | 'datamatrix' | 'gs1datamatrix' | 'code128' | 'upca';

/** A Y4M video of one grey frame. */
function videoOf(brightness: Buffer) {
  const header = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F5:1 Ip A1:1 C420jpeg\nFRAME\n`;
  return Buffer.concat([Buffer.from(header), brightness, Buffer.alloc(brightness.length / 2, 128)]);
}

async function frameShowing(text: string, bcid: Symbology) {
  const code = await bwipjs.toBuffer({
    bcid,
    text,
    scale: 4,
    padding: 16,
    backgroundcolor: 'FFFFFF',
  });
  return sharp(code)
    .resize(WIDTH, HEIGHT, { fit: 'contain', background: 'white' })
    .extractChannel(0)
    .raw()
    .toBuffer();
}

/** Chromium rereads its fake camera's file for every frame, so writing in place changes the view. */
export async function createFakeCamera() {
  const folder = await mkdtemp(join(tmpdir(), 'vialtrail-camera-'));
  const file = join(folder, 'view.y4m');
  await writeFile(file, videoOf(BLANK));
  const display = (frame: Buffer) => writeFile(file, videoOf(frame), { flag: 'r+' });

  return {
    flags: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${file}`],
    /** A GS1 code is given with brackets: (01)00304099094224(17)280200(10)A1. */
    show: async (text: string, symbology: Symbology = 'qrcode') =>
      display(await frameShowing(text, symbology)),
    hide: () => display(BLANK),
    dispose: () => rm(folder, { recursive: true }),
  };
}

export type FakeCamera = Awaited<ReturnType<typeof createFakeCamera>>;
