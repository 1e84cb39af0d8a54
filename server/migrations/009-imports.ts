export const imports = `select 1`;
