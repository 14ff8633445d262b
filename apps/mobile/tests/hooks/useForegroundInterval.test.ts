import { act, renderHook } from "@testing-library/react-native";
import { AppState } from "react-native";
import { useForegroundInterval } from "../../src/hooks/useForegroundInterval";

const INTERVAL_MS = 60_000;
const callback = jest.fn();

async function setAppState(appState) {
  const [, listener] = AppState.addEventListener.mock.lastCall;
  await act(async () => listener(appState));
}

beforeEach(async () => {
  jest.useFakeTimers();
  callback.mockClear();
  await renderHook(() => useForegroundInterval(callback, INTERVAL_MS));
});

afterEach(() => jest.useRealTimers());

test("calls callback on mount and after each intervalMs", () => {
  jest.advanceTimersByTime(2 * INTERVAL_MS);

  expect(callback).toHaveBeenCalledTimes(3);
});

test("does not call callback in the background", async () => {
  await setAppState("background");

  jest.advanceTimersByTime(2 * INTERVAL_MS);

  expect(callback).toHaveBeenCalledTimes(1);
});

test("calls callback on the return to the foreground", async () => {
  await setAppState("background");

  await setAppState("active");

  expect(callback).toHaveBeenCalledTimes(2);
});
