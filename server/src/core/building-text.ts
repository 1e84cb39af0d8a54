import { type Translate, translator } from '@resident/domain/core/text';
import type { Db } from './database/database';

/** For words that are stored and read by others, which must not depend on who happened to act. */
export async function buildingTranslator(db: Db, buildingId: string): Promise<Translate> {
  const building = db.selectFrom('buildings').select('locale').where('id', '=', buildingId);
  return translator((await building.executeTakeFirstOrThrow()).locale);
}
