import type { FileType } from '@resident/domain/core/files';
import type { Role } from '@resident/domain/core/roles';
import type { Language } from '@resident/domain/core/text';
import type { ColumnType, Generated, GeneratedAlways } from 'kysely';

/** Written as text, because the driver would send an array as a PostgreSQL array. */
type Json<Value> = ColumnType<Value, string, string>;

export interface FoundationTables {
  installation: { mode: 'demo' | 'serve'; demoSecret: string | null };
  users: {
    id: Generated<string>;
    email: string;
    name: Generated<string>;
    phone: string | null;
    phoneVisible: Generated<boolean>;
    /** Of mail and pushes: the person's choice, or else that of the device they used last. */
    language: Generated<Language>;
    languageChosen: Generated<boolean>;
    isAdmin: Generated<boolean>;
    createdAt: Date;
  };
  sign_in_codes: { subject: string; hash: string; guesses: number; expiresAt: Date };
  sessions: {
    id: Generated<string>;
    userId: string;
    salt: string;
    generation: number;
    parent: number | null;
    rotatedAt: Date;
    expiresAt: Date;
  };
  attempts: { name: string; subject: string; count: number; resetsAt: Date };
  idempotency_keys: {
    userId: string;
    key: string;
    fingerprint: string;
    answer: ColumnType<unknown, undefined, string | null>;
    createdAt: Date;
  };
  buildings: {
    id: Generated<string>;
    name: string;
    timezone: string;
    currency: string;
    locale: string;
    address: string | null;
    officeEmail: string | null;
    officePhone: string | null;
    officeHours: string | null;
    emergencyPhone: string | null;
    hasAmenities: boolean;
    isSample: Generated<boolean>;
    isArchived: Generated<boolean>;
    setupHidden: Generated<boolean>;
  };
  units: {
    id: Generated<string>;
    buildingId: string;
    label: string;
    floor: number;
    isRetired: Generated<boolean>;
    sortLabel: GeneratedAlways<string>;
  };
  tenancies: {
    id: Generated<string>;
    buildingId: string;
    unitId: string;
    startsOn: string;
    leaseEndsOn: string | null;
    /** The move-out's date, from when it is scheduled. `movedOutOn` is set once it has happened. */
    lastDay: string | null;
    movedOutOn: string | null;
    /** The tenancy in which the same household goes on, in another unit. */
    transferredToId: string | null;
  };
  memberships: {
    id: Generated<string>;
    buildingId: string;
    tenancyId: string | null;
    userId: string | null;
    role: Role;
    /** `former`: the household moved out. `ended`: removed, or the invite was withdrawn. */
    status: 'invited' | 'active' | 'former' | 'ended';
    inviteCode: string | null;
    inviteName: string | null;
    inviteEmail: string | null;
    inviteExpiresAt: Date | null;
    /** When the invite was last emailed. */
    inviteSentAt: Date | null;
    createdAt: Date;
  };
  files: {
    key: string;
    uploaderId: string;
    name: string;
    contentType: FileType;
    size: number;
    ownerKind: string | null;
    ownerId: string | null;
    createdAt: Date;
  };
  audit_entries: {
    id: GeneratedAlways<number>;
    buildingId: string | null;
    userId: string | null;
    action: string;
    subjectId: string;
    details: Json<Record<string, unknown>>;
    at: Date;
  };
}
