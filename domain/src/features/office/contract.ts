export const officeApi = {};
