import { isEventChannel } from "@rueda/shared/rules/chatChannels";
import type { TypingUser } from "@rueda/shared/schemas/chat";
import { unionBy } from "es-toolkit";
import { useEffect, useRef, useState } from "react";

import { useCurrentUser } from "../accounts/useCurrentUser";
import { useFrameListener } from "../useRealtime";
import { useBlockedUserIds } from "./useBlockedUserIds";

/** A user who keeps typing sends a frame at this interval. */
export const TYPING_INTERVAL_MS = 3_000;

/** The server's batching delays an event chat's `typing` frame by up to this long. */
const MAX_BATCH_DELAY_MS = 4_500;

const TYPING_TIMEOUT_MS = TYPING_INTERVAL_MS + MAX_BATCH_DELAY_MS;

/** The other users who are typing in `channel`. */
export function useTypingUsers(channel: string): TypingUser[] {
  const { id: ownId } = useCurrentUser();
  const blockedUserIds = useBlockedUserIds();
  const [users, setUsers] = useState<(TypingUser & { expiresAt: number })[]>([]);
  const lastMessageTimes = useRef(new Map<string, number>());

  function isShown({ userId }: TypingUser) {
    if (!isEventChannel(channel)) return userId !== ownId;
    const mayBeStale = Date.now() - (lastMessageTimes.current.get(userId) ?? 0) < MAX_BATCH_DELAY_MS;
    return userId !== ownId && !mayBeStale && !blockedUserIds.has(userId);
  }

  useFrameListener("typing", (frame) => {
    if (frame.channel !== channel) return;
    const newUsers = frame.users
      .filter(isShown)
      .map((user) => ({ ...user, expiresAt: Date.now() + TYPING_TIMEOUT_MS }));
    setUsers((current) => unionBy(newUsers, current, (user) => user.userId));
  });

  useFrameListener("message", ({ message }) => {
    if (message.channel !== channel) return;
    lastMessageTimes.current.set(message.senderId, Date.now());
    setUsers((current) => current.filter((user) => user.userId !== message.senderId));
  });

  // `users` is ordered from the latest expiry to the earliest.
  const nextExpiry = users.at(-1)?.expiresAt;
  useEffect(() => {
    if (nextExpiry === undefined) return;
    const removeExpiredUsers = () =>
      setUsers((current) => current.filter((user) => user.expiresAt > nextExpiry));
    const timer = setTimeout(removeExpiredUsers, nextExpiry - Date.now());
    return () => clearTimeout(timer);
  }, [nextExpiry]);

  return users;
}
