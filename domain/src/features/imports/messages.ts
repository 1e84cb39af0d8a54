export const importsMessages = {};
