import { MAX_UNREAD_COUNT } from "@rueda/shared/schemas/chat";
import { range } from "es-toolkit";

import { MAX_OUTBOX_LENGTH, selectIsOutboxFull } from "../../src/store/chat/outboxSlice";
import { changeCounted, summariesSlice } from "../../src/store/chat/summariesSlice";

const channel = "event:1";
const deletedAt = "2027-01-15T11:00:00.000Z";

/** Applies an incoming change to a summary that is at revision 200 and read up to sequence 10. */
function applyChange(change, unreadCount = 5) {
  const state = { [channel]: { channel, revision: 200, readSequence: 10, unreadCount } };
  const message = { channel, revision: 201, deletedAt: null, ...change };
  return summariesSlice.reducer(state, changeCounted({ message, isIncoming: true }))[channel];
}

test("does not count a message that the summary already includes", () => {
  expect(applyChange({ sequence: 15, revision: 200 }).unreadCount).toBe(5);
});

test("does not subtract a deleted message that was read", () => {
  expect(applyChange({ sequence: 10, deletedAt })).toMatchObject({ revision: 201, unreadCount: 5 });
});

test("leaves a summary outdated after a gap in the revisions", () => {
  expect(applyChange({ sequence: 17, revision: 202 }).revision).toBe(200);
});

test("leaves a summary outdated after a deletion at MAX_UNREAD_COUNT", () => {
  expect(applyChange({ sequence: 11, deletedAt }, MAX_UNREAD_COUNT).revision).toBe(200);
});

test.each([
  [MAX_OUTBOX_LENGTH - 1, false],
  [MAX_OUTBOX_LENGTH, true]
])("an outbox with %i unsent messages is full: %s", (messageCount, expectedIsFull) => {
  const chatOutbox = range(messageCount).map(() => ({ sequence: null, error: null }));

  expect(selectIsOutboxFull({ chatOutbox })).toBe(expectedIsFull);
});
