export const updatesMessages = {};
