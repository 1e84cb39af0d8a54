import { importsApi, type ImportOptions } from '@resident/domain/features/imports/contract';
import { type Client, formWith } from './client';

interface Draft {
  params: { draftId: string };
  body: Partial<ImportOptions> & Pick<ImportOptions, 'kind'>;
}

/** Uploads a file, and gives the arguments with which to preview or import it. */
export async function draft(
  client: Client,
  file: string | Buffer,
  options: Partial<ImportOptions> = {},
): Promise<Draft> {
  const { id } = await client.call(importsApi.upload, { body: formWith(Buffer.from(file), 'march.csv') });
  return { params: { draftId: id }, body: { kind: 'charges', ...options } };
}
