export const communityMessages = {};
