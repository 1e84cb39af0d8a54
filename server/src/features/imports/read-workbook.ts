import { buffer } from 'node:stream/consumers';
import { Refusal } from '@resident/domain/core/refusal';
import { zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import { fromBufferPromise } from 'yauzl';

const most = { parts: 2000, unpackedBytes: 48 * 1024 * 1024, gridCells: 4_000_000 };
const cellReference = /\sr\s*=\s*["']([A-Z]*)([^"']*)/g;

function tooLarge(): Refusal {
  return new Refusal(413, 'imports.errors.workbook_too_large', { field: 'file' });
}

/** The reader fills the grid out to the farthest cell, however few there are. A row costs about four cells. */
function gridSize(xml: Buffer): number {
  if (!xml.includes('sheetData')) return 0;
  let [rows, columns] = [0, 3];
  for (const [, letters = '', digits] of xml.toString('latin1').matchAll(cellReference)) {
    rows = Math.max(rows, Number(digits));
    columns = Math.max(
      columns,
      Array.from(letters).reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0),
    );
  }
  return rows * columns;
}

/** The reader takes #REF! for an empty cell, which would drop a charge in silence. */
function withErrorsAsText(xml: Buffer): Buffer {
  return xml.includes(' t="e"') ? Buffer.from(xml.toString().replaceAll(' t="e"', ' t="str"')) : xml;
}

/** The reader unpacks without limit, so it gets only what was unpacked here, where a false size is an error. */
async function unpack(bytes: Buffer): Promise<Record<string, Buffer>> {
  const zip = await fromBufferPromise(bytes);
  if (zip.entryCount > most.parts) throw tooLarge();
  const parts: Record<string, Buffer> = {};
  let [size, cells] = [0, 0];
  for await (const entry of zip.eachEntry()) {
    if (!/\.(xml|rels)$/.test(entry.fileName)) continue;
    size += entry.uncompressedSize;
    if (size > most.unpackedBytes) throw tooLarge();
    const xml = await buffer(await zip.openReadStreamPromise(entry));
    cells += gridSize(xml);
    if (Number.isNaN(cells) || cells > most.gridCells) throw tooLarge();
    parts[entry.fileName] = withErrorsAsText(xml);
  }
  return parts;
}

export async function readWorkbook(bytes: Buffer): Promise<{ sheet: string; data: unknown[][] }[]> {
  try {
    return await readXlsxFile(zipSync(await unpack(bytes), { level: 0 }).buffer);
  } catch (error) {
    throw error instanceof Refusal
      ? error
      : new Refusal(415, 'imports.errors.workbook_damaged', { field: 'file' });
  }
}
