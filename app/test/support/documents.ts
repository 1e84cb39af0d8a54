// A phone's file system, on this machine's temporary folder.
import { existsSync } from 'node:fs';
import * as fs from 'node:fs/promises';
import { tmpdir } from 'node:os';

export const fileSystem = {
  CachesDirectoryPath: `${tmpdir()}/resident-phone-${process.pid}`,
  exists: (path: string) => Promise.resolve(existsSync(path)),
  mkdir: (path: string) => fs.mkdir(path, { recursive: true }),
  unlink: (path: string) => fs.rm(path, { recursive: true }),
  writeFile: (path: string, content: string, encoding: BufferEncoding) =>
    fs.writeFile(path, content, encoding),
};
