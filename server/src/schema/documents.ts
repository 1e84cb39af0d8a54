import type { Generated } from 'kysely';

export interface DocumentsTables {
  documents: {
    id: Generated<string>;
    buildingId: string;
    tenancyId: string | null;
    title: string;
    fileKey: string;
    createdAt: Date;
  };
}
