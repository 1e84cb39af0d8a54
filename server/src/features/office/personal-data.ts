import type { PersonalData } from '../../core/lifecycle';
import { messagesBy } from '../community/surface';

export const personalData: PersonalData = async (db, userId) => ({
  officeMessages: await messagesBy(db, userId, 'office'),
});
