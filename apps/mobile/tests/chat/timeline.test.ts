import { getRowLayout } from "../../src/components/chat/getRowLayout";
import { emptyTimeline, mergeChanges, mergePage } from "../../src/store/chat/timeline";

const SENT_AT = "2027-01-15T11:00:00.000Z";

function createMessage(sequence, overrides = {}) {
  return {
    id: `id-${sequence}`,
    sequence,
    revision: sequence,
    senderId: "ana",
    text: `Message ${sequence}`,
    sentAt: SENT_AT,
    ...overrides
  };
}

const createDeletion = (sequence, revision) =>
  createMessage(sequence, { revision, text: null, deletedAt: SENT_AT });
const createTimeline = (...messages) =>
  mergePage({ ...emptyTimeline, firstSequence: messages[0].sequence }, messages);
const getTexts = ({ messages }) => messages.map(({ text }) => text);

describe("mergeChanges", () => {
  test("orders repeated and late messages by sequence", () => {
    const timeline = mergeChanges(createTimeline(createMessage(1)), [
      createMessage(3),
      createMessage(2),
      createMessage(3)
    ]);

    expect(getTexts(timeline)).toEqual(["Message 1", "Message 2", "Message 3"]);
  });

  test("does not advance the revision past a missing one", () => {
    const timeline = mergeChanges(createTimeline(createMessage(1)), [createMessage(3)]);

    expect(timeline).toMatchObject({ revision: 1, outOfOrderRevisions: [3] });
  });

  test("advances over out-of-order revisions once a page fills the gap", () => {
    const timeline = mergeChanges(createTimeline(createMessage(1)), [createMessage(3), createMessage(4)]);

    expect(mergePage(timeline, [createMessage(2)])).toMatchObject({ revision: 4, outOfOrderRevisions: [] });
  });

  test("does not restore a deleted message from an older revision", () => {
    const timeline = mergeChanges(createTimeline(createDeletion(1, 2)), [createMessage(1)]);

    expect(getTexts(timeline)).toEqual([null]);
  });

  test("clears the quote of a deleted message without adding it before the loaded history", () => {
    const reply = createMessage(60, { replyToId: "id-1", replyTo: createMessage(1) });

    const { messages } = mergeChanges(createTimeline(reply), [createDeletion(1, 61)]);

    expect(messages).toMatchObject([{ sequence: 60, replyTo: { text: null } }]);
  });
});

describe("getRowLayout", () => {
  function getLayoutAfter(previousSentAt, sentAt) {
    const previous = createMessage(1, { sentAt: previousSentAt });
    return getRowLayout(createMessage(2, { sentAt }), { previous }, "Europe/Madrid");
  }

  test("starts a day at midnight in the event's time zone", () => {
    expect(getLayoutAfter("2027-01-15T22:59:00Z", "2027-01-15T23:00:00Z")).toMatchObject({
      separatorDate: "2027-01-16",
      isGroupStart: true
    });
  });

  test("starts a group after a pause of 5 minutes", () => {
    expect(getLayoutAfter(SENT_AT, "2027-01-15T11:05:00Z")).toMatchObject({
      separatorDate: null,
      isGroupStart: true
    });
  });
});
