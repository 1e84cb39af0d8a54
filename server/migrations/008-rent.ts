export const rent = `select 1`;
