export const updatesApi = {};
