import type { PageName } from '@resident/domain/features/stores/rules';

export interface StoresTables {
  public_pages: { name: PageName; text: string; updatedAt: Date };
}
