import { homeApi } from '@resident/domain/features/home/contract';
import { type Handler, quickRead } from '../../core/http/handler';
import { cards } from './queries';

export const handlers: Handler[] = [
  quickRead(homeApi.get, ({ ask, now, takesPayments }) => ask(cards, { now, takesPayments })),
];
