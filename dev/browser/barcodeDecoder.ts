import { prepareZXingModule } from 'barcode-detector';
import decoderAddress from 'zxing-wasm/reader/zxing_reader.wasm';

/** Left alone, expo-camera fetches its decoder from a CDN in a browser. */
export function serveBarcodeDecoderLocally(): void {
  // Loaded at once, so that scanning still works when the network goes.
  prepareZXingModule({
    overrides: { locateFile: () => decoderAddress },
    fireImmediately: true,
  }).catch(console.error);
}
