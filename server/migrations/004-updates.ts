export const updates = `select 1`;
