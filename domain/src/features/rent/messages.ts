export const rentMessages = {};
