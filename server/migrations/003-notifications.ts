export const notifications = `select 1`;
