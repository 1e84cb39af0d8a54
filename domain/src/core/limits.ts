export const limits = {
  jsonBytes: 1024 * 1024,
  uploadBytes: 10 * 1024 * 1024,
  imagePixels: 100_000_000,
  pageItems: 100,
  exportRows: 50_000,
  socketFrameBytes: 64 * 1024,
  databaseMs: 5000,
};
