import type { ClientFrame, ServerFrame } from '@resident/domain/core/live';

/** Someone who wants to hear a membership's hints, or the messages of one of its rooms. */
export interface Follower {
  membershipId: string;
  room?: string;
  /** Whatever happened before this was not heard, and has to be fetched. Nothing happened in the last `quietMs`. */
  onJoined: (quietMs: number) => void;
  onRefused: () => void;
  onMessage?: (message: object) => void;
}

const followers = new Set<Follower>();
let send: ((frame: ClientFrame) => void) | undefined;

function followersOf({ membershipId, room }: Pick<Follower, 'membershipId' | 'room'>): Follower[] {
  return [...followers].filter((each) => each.membershipId === membershipId && each.room === room);
}

function ask(type: 'join' | 'leave', { membershipId, room }: Follower): void {
  send?.({ type, membershipId, room });
}

/** Joins now and after every reconnect, until the returned function is called. */
export function follow(follower: Follower): () => void {
  followers.add(follower);
  ask('join', follower);
  return () => {
    followers.delete(follower);
    if (followersOf(follower).length === 0) ask('leave', follower);
  };
}

export function isFollowing(): boolean {
  return followers.size > 0;
}

/** Called with a socket that has signed in, and with nothing once it is gone. */
export function joinThrough(sender: typeof send): void {
  send = sender;
  for (const follower of followers) ask('join', follower);
}

export function tellFollowers(frame: ServerFrame): void {
  if (frame.type === 'message') {
    for (const { room, onMessage } of followers) if (room === frame.room) onMessage?.(frame.message);
  } else if (frame.type === 'joined') {
    for (const { onJoined } of followersOf(frame)) onJoined(frame.quietMs);
  } else if (frame.type === 'refused') {
    for (const { onRefused } of followersOf(frame)) onRefused();
  }
}
