export const amenities = `select 1`;
