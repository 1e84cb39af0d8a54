import type { ImportKind } from '@resident/domain/features/imports/columns';
import type { ImportOptions, Tally } from '@resident/domain/features/imports/contract';
import type { ColumnType, Generated, GeneratedAlways } from 'kysely';

export type Habits = Pick<ImportOptions, 'columns' | 'answers'>;

export interface ImportsTables {
  import_drafts: {
    id: Generated<string>;
    membershipId: string;
    fileName: string;
    bytes: Buffer;
    createdAt: Date;
  };
  imports: {
    id: string;
    number: GeneratedAlways<number>;
    buildingId: string;
    kind: ImportKind;
    fileName: string;
    added: ColumnType<Tally, string, never>;
    habits: ColumnType<Habits, string, never>;
    userId: string | null;
    createdAt: Date;
    undoneAt: Date | null;
  };
}
