export const amenitiesMessages = {};
