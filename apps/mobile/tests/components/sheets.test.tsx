import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { createRef } from "react";
import { AppState, Platform } from "react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

import { ActionSheet } from "../../src/components/sheets/ActionSheet";
import { BottomSheet } from "../../src/components/sheets/BottomSheet";
import { Input } from "../../src/components/ui/Input";
import "../../src/i18n/i18n";
import { getNativeView } from "../support/getNativeView";
import { pressText } from "../support/interactions";

const insets = { top: 47, right: 0, bottom: 34, left: 0 };
const isIos = Platform.OS === "ios";

function renderSheets(element) {
  return render(element, {
    wrapper: ({ children }) => <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
  });
}

function Sheet(props) {
  return <BottomSheet isVisible title="Sheet" onClose={() => {}} {...props} />;
}

function Sheets({ titles }) {
  return titles.map((title) => <Sheet key={title} title={title} />);
}

describe("presentation order", () => {
  afterEach(() => jest.useRealTimers());

  test("presents one of two sibling sheets", async () => {
    await renderSheets(<Sheets titles={["First", "Second"]} />);

    expect(await screen.findByRole("heading")).toHaveTextContent("First");
  });

  test("presents a replacing sheet at once on Android, and after the dismissal on iOS", async () => {
    await renderSheets(<Sheets titles={["First"]} />);
    await screen.findByText("First");
    jest.useFakeTimers();

    await screen.rerender(<Sheets titles={["Second"]} />);

    expect(screen.queryAllByText("Second")).toHaveLength(isIos ? 0 : 1);
    expect(await screen.findByText("Second")).toBeOnTheScreen();
  });

  test("skips a queued sheet that was unmounted", async () => {
    await renderSheets(<Sheets titles={["First", "Second", "Third"]} />);
    await screen.findByText("First");

    await screen.rerender(<Sheets titles={["Third"]} />);

    expect(await screen.findByRole("heading")).toHaveTextContent("Third");
  });

  test("presents a nested sheet over its parent", async () => {
    await renderSheets(
      <Sheet title="Parent">
        <Sheet title="Nested" />
      </Sheet>
    );

    expect(await screen.findByText("Nested")).toBeOnTheScreen();
  });

  test("runs an action at once on Android, and after the dismissal on iOS", async () => {
    const onPress = jest.fn();
    await renderSheets(
      <ActionSheet isVisible title="Photo" actions={[{ label: "Camera", onPress }]} onClose={() => {}} />
    );
    await screen.findByText("Camera");
    jest.useFakeTimers();

    await pressText("Camera");

    expect(onPress).toHaveBeenCalledTimes(isIos ? 0 : 1);
    await waitFor(() => expect(onPress).toHaveBeenCalledTimes(1));
  });
});

describe("dragging", () => {
  test.each([
    { drag: "a long drag", translationY: 120, velocityY: 0, state: State.END, expectedCallCount: 1 },
    { drag: "a fast drag", translationY: 30, velocityY: 1500, state: State.END, expectedCallCount: 1 },
    { drag: "a short, slow drag", translationY: 30, velocityY: 100, state: State.END, expectedCallCount: 0 },
    {
      drag: "a cancelled drag",
      translationY: 120,
      velocityY: 0,
      state: State.CANCELLED,
      expectedCallCount: 0
    }
  ])(
    "$drag calls onClose $expectedCallCount times",
    async ({ translationY, velocityY, state, expectedCallCount }) => {
      const onClose = jest.fn();
      await renderSheets(<Sheet onClose={onClose} />);
      await screen.findByText("Sheet");

      await act(() =>
        fireGestureHandler(getByGestureTestId("sheet-drag"), [
          { state: State.BEGAN },
          { state: State.ACTIVE },
          { state, translationY, velocityY }
        ])
      );

      expect(onClose).toHaveBeenCalledTimes(expectedCallCount);
    }
  );
});

test("focuses an autoFocus field when its sheet has the window focus", async () => {
  const input = createRef();
  await renderSheets(
    <Sheet>
      <Input ref={input} autoFocus />
    </Sheet>
  );
  await screen.findByText("Sheet");
  expect(input.current.focus).not.toHaveBeenCalled();

  if (isIos) await fireEvent(getNativeView("Modal"), "show");
  else await act(AppState.addEventListener.mock.calls.findLast(([type]) => type === "blur")[1]);

  expect(input.current.focus).toHaveBeenCalledTimes(1);
});
