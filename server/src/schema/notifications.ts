import type { PushPlatform } from '@resident/domain/core/push';
import type { StaffRole } from '@resident/domain/core/roles';
import type { Language } from '@resident/domain/core/text';
import type { Category } from '@resident/domain/features/notifications/rules';
import type { ColumnType, Generated, GeneratedAlways } from 'kysely';

export interface Wording {
  title: string;
  body: string;
  /** Added in email alone: what a locked screen should not show. */
  mailOnly?: string;
}

export interface NotificationsTables {
  devices: {
    id: Generated<string>;
    sessionId: string;
    platform: PushPlatform;
    token: string;
    keys: { p256dh: string; auth: string } | null;
    registeredAt: Date;
  };
  notification_mutes: { userId: string; category: Category; channel: 'push' | 'email' };
  notifications: {
    id: GeneratedAlways<number>;
    buildingId: string;
    tenancyIds: string[] | null;
    membershipIds: string[] | null;
    staffRoles: StaffRole[] | null;
    allResidents: boolean;
    reachesFormer: boolean;
    exceptUserId: string | null;
    category: Category;
    type: string;
    subjectId: string;
    path: string;
    texts: ColumnType<Partial<Record<Language, Wording>>, string, string>;
    urgent: boolean;
    once: string | null;
    pending: Generated<boolean>;
    createdAt: Date;
  };
  inbox_entries: { membershipId: string; notificationId: number; read: Generated<boolean> };
  deliveries: {
    id: GeneratedAlways<number>;
    membershipId: string;
    notificationId: number;
    channel: PushPlatform | 'email';
    deviceId: string | null;
    standby: Generated<boolean>;
    attempts: Generated<number>;
    lastError: string | null;
    dueAt: Date | null;
  };
}
