import { communityApi as api } from '@resident/domain/features/community/contract';
import { roomOf } from '@resident/domain/features/community/rules';
import type { Conversation, Message } from '@resident/domain/features/community/shapes';
import type { Client } from './client';
import { takeFrames } from './hints';
import type { Member, Resident, TestBuilding } from './people';
import { listen } from './socket';
import type { World } from './world';

/** A resident who has accepted the house rules. */
export async function addNeighbour(building: TestBuilding, unit: string, name?: string): Promise<Resident> {
  const resident = await building.resident(unit, { name });
  await resident.call(api.acceptRules);
  return resident;
}

export function startThread(
  author: Client,
  title = 'Spare keys',
  body = 'Who keeps theirs with a neighbour?',
): Promise<Conversation> {
  return author.call(api.startThread, { body: { title, body } });
}

export function startDm(from: Client, to: Member): Promise<Conversation> {
  return from.call(api.startDm, { body: { personId: to.membershipId } });
}

export function inside({ id }: { id: string }): { params: { conversationId: string } } {
  return { params: { conversationId: id } };
}

export function say(author: Client, conversation: { id: string }, body: string): Promise<Message> {
  return author.call(api.send, { ...inside(conversation), body: { body } });
}

/** The latest page, oldest first. */
export async function messagesOf(reader: Client, conversation: { id: string }): Promise<Message[]> {
  return (await reader.call(api.messages, inside(conversation))).items.toReversed();
}

/** Joins a conversation's room. Each call of the result gives the messages heard since the call before. */
export async function overhear(
  world: World,
  member: Member,
  conversation: Conversation,
): Promise<() => Promise<object[]>> {
  const live = await listen(member);
  const { type } = await live.ask({
    type: 'join',
    membershipId: member.membershipId,
    room: roomOf(conversation),
  });
  if (type !== 'joined') throw new Error('The room was refused');
  return async () =>
    (await takeFrames(world, [{ userId: member.userId, live }]))
      .flat()
      .flatMap((frame) => (frame.type === 'message' ? [frame.message] : []));
}
