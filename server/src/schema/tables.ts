import type { AmenitiesTables } from './amenities';
import type { CommunityTables } from './community';
import type { DocumentsTables } from './documents';
import type { FoundationTables } from './foundation';
import type { ImportsTables } from './imports';
import type { MaintenanceTables } from './maintenance';
import type { MoveInTables } from './move-in';
import type { NotificationsTables } from './notifications';
import type { PackagesTables } from './packages';
import type { RentTables } from './rent';
import type { StoresTables } from './stores';
import type { UpdatesTables } from './updates';

export interface Tables
  extends
    FoundationTables,
    MaintenanceTables,
    NotificationsTables,
    UpdatesTables,
    MoveInTables,
    PackagesTables,
    AmenitiesTables,
    RentTables,
    ImportsTables,
    StoresTables,
    DocumentsTables,
    CommunityTables {}
