export const rentApi = {};
