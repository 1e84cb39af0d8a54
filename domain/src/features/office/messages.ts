export const officeMessages = {};
