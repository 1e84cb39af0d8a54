import type { Quote } from '@resident/domain/features/community/moderation-contract';
import type {
  ConversationKind,
  MessageState,
  ReviewSubject,
  ThreadTopic,
} from '@resident/domain/features/community/rules';
import type { ColumnType, Generated, GeneratedAlways } from 'kysely';

/** The floor is kept as it was at the time, which also spares each row of a list three look-ups. */
export interface Author {
  authorId: string;
  userId: string;
  /** Null for staff. */
  authorFloor: number | null;
}

export interface CommunityTables {
  conversations: Author & {
    id: Generated<string>;
    buildingId: string;
    kind: ConversationKind;
    otherId: string | null;
    title: string | null;
    topic: ThreadTopic | null;
    /** A thread's is that of its first message. */
    state: Generated<MessageState>;
    preview: Generated<string>;
    visibleCount: Generated<number>;
    lastPosition: Generated<number>;
    waiting: Generated<boolean>;
    activity: Generated<number>;
    activeAt: Date;
  };
  messages: Author & {
    id: Generated<string>;
    conversationId: string;
    position: number;
    revision: Generated<number>;
    body: string;
    /** What search finds. Only on the board. */
    words: string | null;
    state: MessageState;
    published: boolean;
    restored: Generated<boolean>;
    removalReason: string | null;
    clientKey: string | null;
    createdAt: Date;
  };
  participants: {
    conversationId: string;
    membershipId: string;
    joined: Generated<boolean>;
    muted: Generated<boolean>;
    readPosition: Generated<number>;
    notifiedPosition: Generated<number>;
  };
  blocks: { id: Generated<string>; userId: string; blockedUserId: string };
  community_members: {
    buildingId: string;
    userId: string;
    rulesAcceptedAt: Date | null;
    suspendedUntil: Date | null;
    suspensionReason: string | null;
  };
  community_settings: { buildingId: string; houseRules: string | null; heldWords: string[] };
  reviews: {
    id: Generated<string>;
    sequence: GeneratedAlways<number>;
    buildingId: string;
    subject: ReviewSubject;
    /** A message, a direct conversation or a membership. */
    subjectId: string;
    personId: string;
    conversationId: string | null;
    title: string | null;
    heldFor: string | null;
    evidence: ColumnType<Quote[], string, string>;
    createdAt: Date;
  };
  reports: { id: Generated<string>; reviewId: string; userId: string; reason: string; createdAt: Date };
}
