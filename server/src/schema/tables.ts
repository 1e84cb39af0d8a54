import type { FoundationTables } from './foundation';
import type { MaintenanceTables } from './maintenance';

export interface Tables extends FoundationTables, MaintenanceTables {}
