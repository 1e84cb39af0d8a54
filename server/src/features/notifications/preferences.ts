import type { Work } from '../../core/work';
import type { Tables } from '../../schema/tables';

export async function setPreference(
  { db, announce }: Work,
  setting: Tables['notification_mutes'],
  on: boolean,
): Promise<void> {
  const change = on
    ? db.deleteFrom('notification_mutes').where((eb) => eb.and(setting))
    : db
        .insertInto('notification_mutes')
        .values(setting)
        .onConflict((conflict) => conflict.doNothing());
  await change.execute();
  announce({ userId: setting.userId }, 'notifications');
}
