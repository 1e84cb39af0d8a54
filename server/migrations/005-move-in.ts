export const moveIn = `select 1`;
