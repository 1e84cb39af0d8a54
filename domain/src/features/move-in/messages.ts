export const moveInMessages = {};
