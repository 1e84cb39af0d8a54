export const amenitiesApi = {};
