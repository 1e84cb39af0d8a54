import { statement } from '../../core/access/statement';
import type { FileOwner } from '../../core/files/attachments';
import { visibleEvent, visibleRequest } from './queries';

const seesRequest = statement({ id: 'uuid' }, (eb, { id }) =>
  eb.exists(eb.selectFrom('requests as r').select('r.id').where('r.id', '=', id).where(visibleRequest)),
);

const seesEvent = statement({ id: 'uuid' }, (eb, { id }) =>
  eb.exists(
    eb
      .selectFrom('request_events as e')
      .innerJoin('requests as r', 'r.id', 'e.requestId')
      .select('e.id')
      .where('e.id', '=', id)
      .where(visibleRequest)
      .where(visibleEvent),
  ),
);

export const requestPhotos: FileOwner = { kind: 'request', photosOnly: true, visible: seesRequest };
export const eventPhotos: FileOwner = { kind: 'request-event', photosOnly: true, visible: seesEvent };
