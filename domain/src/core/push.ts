export const pushPlatforms = ['ios', 'android', 'web'] as const;
export type PushPlatform = (typeof pushPlatforms)[number];

/** What a push carries. Installed phones rely on these names. */
export interface PushPayload {
  type: string;
  id: string;
  title: string;
  body: string;
  /** Where a tap leads, such as `/m/{membershipId}/requests/{id}`. */
  path: string;
}

/** The Android channels that the app creates and the server names. */
export const androidChannels = { ordinary: 'general', urgent: 'urgent' };

const webPushAddress =
  /^https:\/\/((fcm|android)\.googleapis\.com|jmt17\.google\.com|updates\.push\.services\.mozilla\.com|([a-z\d-]+\.)+(notify\.windows|push\.apple)\.com)\//;

/** The server posts to whatever address a browser registers, so only the browser makers' own are taken. */
export function isWebPushAddress(address: string): boolean {
  return webPushAddress.test(address);
}
