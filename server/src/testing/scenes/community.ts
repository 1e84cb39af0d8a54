import type { Endpoint } from '@resident/domain/core/endpoint';
import { communityApi as api } from '@resident/domain/features/community/contract';
import { postingLimit } from '@resident/domain/features/community/rules';
import { officeApi } from '@resident/domain/features/office/contract';
import { clearAttempts } from '../../core/access/attempts';
import { addNeighbour, inside, say, startDm, startThread } from '../community';
import type { Member } from '../people';
import { type FeatureScenes, type Scene, scene } from '../scene';
import { managers, type Part, residents, signedIn, type Stage, unique } from '../stage';

const board = [...residents, ...managers] as const;
const anyBoard = [...board, 'otherManager'] as const;
const anyManager = [...managers, 'otherManager'] as const;
const pair = ['resident', 'neighbour'] as const;
const withOffice = ['resident', ...managers] as const;
const reason = { reason: 'This is rude.' };
const words = { body: 'Hello there.' };

/** Scenes post far more in a minute than a person may. */
async function rested({ world, cast }: Stage, part: Part): Promise<Member> {
  const member = cast[part] as Member;
  await clearAttempts(world.db, postingLimit, member.userId);
  return member;
}

async function thread(stage: Stage): Promise<{ id: string }> {
  return startThread(
    await rested(stage, 'resident'),
    stage.marker('thread', board),
    stage.marker('post', board),
  );
}

async function dm(stage: Stage): Promise<{ id: string }> {
  const conversation = await startDm(stage.cast.resident, stage.cast.neighbour);
  stage.hide(conversation.id, pair);
  await say(await rested(stage, 'resident'), conversation, stage.marker('direct message', pair));
  return conversation;
}

export async function officeChat(stage: Stage): Promise<{ id: string }> {
  const conversation = await stage.cast.resident.call(officeApi.open, { body: {} });
  stage.hide(conversation.id, withOffice);
  await say(await rested(stage, 'resident'), conversation, stage.marker('office message', withOffice));
  return conversation;
}

/** A neighbour outside the cast, whom anyone in it may report, block or suspend. */
const stranger = ({ building }: Stage): Promise<Member> => addNeighbour(building, `9-${unique()}`);

async function aboutStranger(stage: Stage): Promise<{ params: { personId: string } }> {
  return { params: { personId: (await stranger(stage)).membershipId } };
}

async function strangersReply(stage: Stage): Promise<{ params: { messageId: string } }> {
  return { params: { messageId: (await say(await stranger(stage), await thread(stage), 'A reply.')).id } };
}

async function review(stage: Stage): Promise<{ params: { reviewId: string } }> {
  const { params } = await strangersReply(stage);
  await stage.cast.resident.call(api.reportMessage, {
    params,
    body: { reason: stage.marker('report', withOffice) },
  });
  const { id } = await stage.world.db
    .selectFrom('reviews')
    .select('id')
    .where('subjectId', '=', params.messageId)
    .executeTakeFirstOrThrow();
  return { params: { reviewId: id } };
}

function withBody<Made, const Body>(
  body: Body,
  make: (stage: Stage) => Promise<Made>,
): (stage: Stage) => Promise<Made & { body: Body }> {
  return async (stage) => ({ ...(await make(stage)), body });
}

/** One scene for each kind of conversation. `hints` is left out for those whom the whole conversation hears. */
function inEachKind(endpoint: Endpoint, body?: object, hints?: readonly Part[]): Scene[] {
  const kinds = [
    ['a thread', thread, board],
    ['a direct conversation', dm, pair],
    ['a conversation with the office', officeChat, withOffice],
  ] as const;
  return kinds.map(([about, make, allowed]) => ({
    endpoint,
    about: `in ${about}`,
    allowed,
    hints: hints ?? allowed,
    prepare: async (stage) => ({ ...inside(await make(stage)), body }),
  }));
}

const inThread = async (stage: Stage): Promise<{ params: { threadId: string } }> => ({
  params: { threadId: (await thread(stage)).id },
});

export const community: FeatureScenes = {
  async furnish(stage) {
    for (const part of residents) await stage.cast[part].call(api.acceptRules);
    await dm(stage);
    await review(stage);
  },
  scenes: [
    scene(api.standing, { allowed: anyBoard }),
    scene(api.acceptRules, { allowed: anyBoard, hints: ['resident'] }),
    scene(api.threads, { allowed: anyBoard }),
    scene(api.threads, {
      about: 'searched',
      allowed: anyBoard,
      prepare: () => ({ query: { search: 'post' } }),
    }),
    scene(api.startThread, {
      allowed: anyBoard,
      hints: board,
      prepare: (stage, part) => rested(stage, part).then(() => ({ body: { title: 'Hello', ...words } })),
    }),
    scene(api.threadMessages, { allowed: board, prepare: inThread }),
    scene(api.reply, { allowed: board, hints: board, prepare: withBody(words, inThread) }),
    scene(api.dms, { allowed: residents }),
    scene(api.startDm, {
      allowed: residents,
      prepare: async (stage) => ({ body: (await aboutStranger(stage)).params }),
    }),

    ...inEachKind(api.conversation, undefined, []),
    ...inEachKind(api.messages, undefined, []),
    ...inEachKind(api.send, words),
    ...inEachKind(api.markRead, { position: 1 }, ['resident']),
    ...inEachKind(api.mute, { muted: false }, ['resident']),
    scene(api.deleteMessage, {
      allowed: ['resident'],
      hints: board,
      prepare: async (stage) => ({
        params: { messageId: (await say(stage.cast.resident, await thread(stage), 'Oops')).id },
      }),
    }),

    scene(api.reportMessage, { allowed: board, hints: managers, prepare: withBody(reason, strangersReply) }),
    ...[api.reportMessage, api.reportDm].map((endpoint) =>
      scene(endpoint, {
        about: 'that was sent in private',
        allowed: ['resident'],
        hints: managers,
        async prepare(stage) {
          const sender = await stranger(stage);
          const conversation = await startDm(sender, stage.cast.resident);
          const { id } = await say(sender, conversation, 'Go away.');
          return { params: { messageId: id, conversationId: conversation.id }, body: reason };
        },
      }),
    ),
    scene(api.reportPerson, { allowed: board, hints: managers, prepare: withBody(reason, aboutStranger) }),
    scene(api.person, { allowed: board, prepare: aboutStranger }),
    scene(api.block, { allowed: residents, hints: ['resident'], prepare: aboutStranger }),
    scene(api.blocks, { allowed: signedIn }),
    scene(api.unblock, {
      allowed: ['resident'],
      hints: ['resident'],
      async prepare(stage) {
        const { params } = await aboutStranger(stage);
        await stage.cast.resident.call(api.block, { params });
        const { blockId } = await stage.cast.resident.call(api.person, { params });
        return { params: { blockId: stage.hide(blockId ?? '', ['resident']) } };
      },
    }),

    scene(api.reviews, { allowed: anyManager }),
    scene(api.reviewCount, { allowed: anyManager }),
    scene(api.review, { allowed: managers, prepare: review }),
    scene(api.restore, { allowed: managers, hints: managers, prepare: review }),
    scene(api.remove, { allowed: managers, hints: board, prepare: withBody(reason, review) }),
    scene(api.removeMessage, { allowed: managers, hints: board, prepare: withBody(reason, strangersReply) }),
    scene(api.suspend, {
      allowed: managers,
      hints: managers,
      prepare: withBody({ days: 7, ...reason }, aboutStranger),
    }),
    scene(api.liftSuspension, { allowed: managers, hints: managers, prepare: aboutStranger }),
    scene(api.settings, { allowed: anyManager }),
    scene(api.saveSettings, {
      allowed: anyManager,
      hints: board,
      prepare: () => ({ body: { houseRules: 'Be kind.', heldWords: ['casino'] } }),
    }),
  ],
};
