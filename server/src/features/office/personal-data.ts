import type { PersonalData } from '../../core/lifecycle';
import { messagesBy } from '../community/surface';

export const personalData: PersonalData = (db, userId) => ({
  officeMessages: messagesBy(db, userId, 'office'),
});
