export const packages = `select 1`;
