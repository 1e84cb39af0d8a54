import type { Page } from '@resident/domain/core/page';
import { communityApi } from '@resident/domain/features/community/contract';
import { mergeMessages, roomOf } from '@resident/domain/features/community/rules';
import type { Conversation, Message } from '@resident/domain/features/community/shapes';
import {
  type InfiniteData,
  type QueryKey,
  useInfiniteQuery,
  type UnusedSkipTokenInfiniteOptions,
  type UseInfiniteQueryResult,
  usePrefetchInfiniteQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { call } from '../../../core/api';
import { queryClient, refetch } from '../../../core/cache';
import type { ApiError } from '../../../core/http';
import { catchUp } from '../../../core/live';
import { useMembership } from '../../../core/membership';
import { useRead, useScoped } from '../../../core/reads';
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

type Options = UnusedSkipTokenInfiniteOptions<
  Page<Message>,
  ApiError,
  Message[],
  QueryKey,
  string | undefined
>;

function useOptions(conversationId: string): Options {
  const { given, ...identity } = useScoped(communityApi.messages, { params: { conversationId } });
  return {
    ...identity,
    initialPageParam: undefined,
    queryFn: ({ pageParam: cursor }) => call(communityApi.messages, { ...given, query: { cursor, limit } }),
    getNextPageParam: ({ nextCursor }) => nextCursor ?? undefined,
    select: flatten,
  };
}

/** The conversation that a screen shows. Its messages are fetched beside it, not after it. */
export function useConversation(conversationId: string): UseQueryResult<Conversation> {
  const options = useOptions(conversationId);
  usePrefetchInfiniteQuery(options);
  return useRead(communityApi.conversation, { params: { conversationId } });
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
  const options = useOptions(conversation.id);
  const { queryKey } = options;
  const query = useInfiniteQuery(options);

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
