import type { Audience, PostCategory, PostStatus } from '@resident/domain/features/updates/rules';
import type { Generated, GeneratedAlways } from 'kysely';

export interface UpdatesTables {
  posts: {
    id: Generated<string>;
    buildingId: string;
    number: Generated<number>;
    status: PostStatus;
    category: PostCategory;
    title: string;
    body: string;
    attachmentKeys: Generated<string[]>;
    audience: Audience;
    floors: Generated<number[]>;
    unitIds: Generated<string[]>;
    startsAt: Date | null;
    endsAt: Date | null;
    urgent: boolean;
    pinnedUntil: Date | null;
    publishAt: Date;
    editedAt: Date | null;
    revision: Generated<number>;
    authorId: string;
    copyGroup: string | null;
    position: GeneratedAlways<number>;
  };
  post_homes: { postId: string; tenancyId: string; position: number };
  post_reads: { membershipId: string; postId: string; readAt: Date; acknowledgedAt: Date | null };
}
