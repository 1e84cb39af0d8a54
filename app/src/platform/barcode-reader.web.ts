/// <reference types="vite/client" />
import { BarcodeDetector, prepareZXingModule } from 'barcode-detector/ponyfill';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';

// Left alone, the library would fetch its WebAssembly from a public CDN.
prepareZXingModule({ overrides: { locateFile: () => wasmUrl } });

const detector = new BarcodeDetector();

/** A label often has a short routing code beside the tracking number, so the longest wins. */
export async function readBarcode(picture: HTMLVideoElement): Promise<string | undefined> {
  const codes = (await detector.detect(picture)).map(({ rawValue }) => rawValue);
  return codes.toSorted((one, other) => other.length - one.length)[0];
}
