export const moveInApi = {};
