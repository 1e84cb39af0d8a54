export const community = `select 1`;
