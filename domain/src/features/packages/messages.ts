export const packagesMessages = {};
