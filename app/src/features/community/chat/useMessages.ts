import type { Page } from '@resident/domain/core/page';
import { communityApi } from '@resident/domain/features/community/contract';
import { mergeMessages, roomOf } from '@resident/domain/features/community/rules';
import type { Conversation, Message } from '@resident/domain/features/community/shapes';
import { type InfiniteData, useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { call } from '../../../core/api';
import { queryClient, refetch } from '../../../core/cache';
import { catchUp } from '../../../core/live';
import { useMembership } from '../../../core/membership';
import { useScoped } from '../../../core/reads';
import { follow } from '../../../core/rooms';

type Pages = InfiniteData<Page<Message>>;

const limit = 40;

function flatten({ pages }: Pages): Message[] {
  return mergeMessages(pages.flatMap(({ items }) => items));
}

function withMessage(held: Pages, message: Message): Pages {
  const [latest, ...earlier] = held.pages;
  const last = held.pages.at(-1);
  // A change further back than we have loaded would stand beyond a gap.
  const beyond = last?.nextCursor && message.position < (last.items.at(-1)?.position ?? 0);
  if (!latest || beyond) return held;
  return { ...held, pages: [{ ...latest, items: mergeMessages([...latest.items, message]) }, ...earlier] };
}

interface Messages {
  /** Newest first. */
  query: UseInfiniteQueryResult<Message[]>;
  /** Adds a message, or a newer revision of one. */
  hear: (message: Message) => void;
}

/** A conversation's messages, kept live while `listening`. Each join fetches what was missed before it. */
export function useMessages(conversation: Conversation, listening: boolean): Messages {
  const membershipId = useMembership().id;
  const { given, queryKey, meta } = useScoped(communityApi.messages, {
    params: { conversationId: conversation.id },
  });
  const query = useInfiniteQuery({
    queryKey,
    meta,
    initialPageParam: undefined as string | undefined,
    queryFn: ({ pageParam: cursor }) => call(communityApi.messages, { ...given, query: { cursor, limit } }),
    getNextPageParam: ({ nextCursor }) => nextCursor ?? undefined,
    select: flatten,
  });

  function hear(message: Message): void {
    const add = (): void =>
      void queryClient.setQueryData<Pages>(queryKey, (held) => held && withMessage(held, message));
    add();
    // A fetch under way may not have it, and will replace what we hold.
    if (queryClient.isFetching({ queryKey }))
      void queryClient.refetchQueries({ queryKey }, { cancelRefetch: false }).then(add);
  }

  const onMessage = useEffectEvent((message: object) => hear(message as Message));
  const onJoined = useEffectEvent(() => void catchUp({ queryKey }));
  const room = roomOf(conversation);
  useEffect(() => {
    if (!listening) return;
    return follow({
      membershipId,
      room,
      onMessage: (message) => onMessage(message),
      onJoined: () => onJoined(),
      onRefused: () => void refetch(['messages']),
    });
  }, [listening, membershipId, room]);

  return { query, hear };
}
