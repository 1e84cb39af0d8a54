// A phone's file system, on this machine's temporary folder.
import { existsSync } from 'node:fs';
import * as fs from 'node:fs/promises';
import { tmpdir } from 'node:os';

const phone = `${tmpdir()}/resident-phone-${process.pid}`;

export const fileSystem = {
  CachesDirectoryPath: `${phone}/caches`,
  TemporaryDirectoryPath: `${phone}/temporary`,
  ExternalDirectoryPath: `${phone}/external`,
  ExternalCachesDirectoryPath: `${phone}/external-caches`,
  exists: (path: string) => Promise.resolve(existsSync(path)),
  mkdir: (path: string) => fs.mkdir(path, { recursive: true }),
  unlink: (path: string) => fs.rm(path, { recursive: true }),
  writeFile: (path: string, content: string, encoding: BufferEncoding) =>
    fs.writeFile(path, content, encoding),
};
