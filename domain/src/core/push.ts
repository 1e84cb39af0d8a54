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
