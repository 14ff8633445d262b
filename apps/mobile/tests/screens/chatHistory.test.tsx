import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { range } from "es-toolkit";

import { selectTimeline } from "../../src/store/chat/timelinesSlice";
import { loadHistoryFrom } from "../../src/store/chat/timelineThunks";
import { createChatFixture, openChatClient } from "../support/chatSteps";
import { fillField } from "../support/interactions";
import { waitUntilIdle } from "../support/sessionSteps";
import { fixtures } from "../support/testApi";

const MESSAGE_COUNT = 5_000;

// FlashList's Jest setup gives every row and the viewport these heights.
const ROW_HEIGHT = 100;
const VIEWPORT_HEIGHT = 900;

const mockOnRender = jest.fn();

// A row renders its bubble whenever it renders itself, so this Profiler sees every render inside a row.
jest.mock("../../src/components/chat/MessageBubble", () => {
  const { Profiler } = jest.requireActual("react");
  const { MessageBubble } = jest.requireActual("../../src/components/chat/MessageBubble");
  return {
    MessageBubble: (props) => (
      <Profiler id={props.message.text} onRender={mockOnRender}>
        <MessageBubble {...props} />
      </Profiler>
    )
  };
});

const listRenderedTexts = () => [...new Set(mockOnRender.mock.calls.map(([text]) => text))];

let fixture;

beforeAll(async () => {
  fixture = await createChatFixture();
  for (const batchStart of range(0, MESSAGE_COUNT, 250)) {
    const chat = await openChatClient(fixtures.staff, fixture.channel);
    for (const index of range(batchStart, batchStart + 250))
      await chat.sendMessage({ text: `Message ${index}` });
  }
  await fixture.markRead(MESSAGE_COUNT);
});

/** Reports the scroll position that the native view would report. */
async function scrollToRow(rowIndex, rowCount) {
  await fireEvent.scroll(screen.getByTestId("message-list"), {
    nativeEvent: {
      contentOffset: { x: 0, y: Math.min(rowIndex * ROW_HEIGHT, rowCount * ROW_HEIGHT - VIEWPORT_HEIGHT) },
      contentSize: { width: 400, height: rowCount * ROW_HEIGHT },
      layoutMeasurement: { width: 400, height: VIEWPORT_HEIGHT }
    }
  });
}

/** Opens the chat with every message loaded, scrolled to its end. */
async function renderFullHistory() {
  const { store } = await fixture.renderChat();
  await act(() => store.dispatch(loadHistoryFrom(fixture.channel, 1)));
  const { messages } = selectTimeline(store.getState(), fixture.channel);
  expect(messages.length).toBeGreaterThanOrEqual(MESSAGE_COUNT);
  await waitFor(async () => {
    await scrollToRow(messages.length, messages.length);
    expect(screen.getByText(messages.at(-1).text)).toBeOnTheScreen();
  });
  await waitUntilIdle(store);
  expect(listRenderedTexts().length).toBeGreaterThan(5);
  mockOnRender.mockClear();
}

test("a new message in a 5,000-message chat renders no other row", async () => {
  const peerChat = await openChatClient(fixture.peer, fixture.channel);
  await renderFullHistory();

  await peerChat.sendMessage({ text: "A new message" });
  await screen.findByText("A new message");

  expect(listRenderedTexts()).toEqual(["A new message"]);
});

test("a keystroke in the composer of a 5,000-message chat renders no row", async () => {
  await renderFullHistory();

  await fillField("Message", "H");

  expect(screen.getByLabelText("Message")).toHaveDisplayValue("H");
  expect(listRenderedTexts()).toEqual([]);
});

test("scrolling to the top loads one earlier page", async () => {
  const { store } = await fixture.renderChat();
  const countMessages = () => selectTimeline(store.getState(), fixture.channel).messages.length;
  expect(countMessages()).toBe(50);

  await scrollToRow(0, 50);

  await waitFor(() => expect(countMessages()).toBe(100));
});

test("pressing a quote scrolls to an original that is outside the loaded history", async () => {
  const chat = await openChatClient(fixtures.staff, fixture.channel);
  const original = await chat.sendMessage({ text: "The original" });
  for (const index of range(60)) await chat.sendMessage({ text: `Later message ${index}` });
  const reply = await chat.sendMessage({ text: "A late reply", replyToId: original.id });
  await fixture.markRead(reply.sequence);
  await fixture.renderChat();

  await fireEvent.press(await screen.findByHintText("Shows the original message"));

  await waitFor(() => expect(listRenderedTexts()).toContain("The original"));
});
