export const packagesApi = {};
