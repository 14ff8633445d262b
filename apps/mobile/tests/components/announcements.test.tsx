import { render, screen } from "@testing-library/react-native";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { AccessibilityInfo, Platform } from "react-native";

import { FieldLayout } from "../../src/components/forms/FieldLayout";
import { ConfirmPrompt } from "../../src/components/sheets/ConfirmPrompt";
import { Banner } from "../../src/components/ui/Banner";
import { EmptyState } from "../../src/components/ui/EmptyState";
import { ErrorBanner } from "../../src/components/ui/ErrorBanner";
import { Stepper } from "../../src/components/ui/Stepper";
import { pressButton } from "../support/interactions";

function listAnnouncements() {
  const { announceForAccessibility, announceForAccessibilityWithOptions } = AccessibilityInfo;
  const announce = Platform.OS === "ios" ? announceForAccessibilityWithOptions : announceForAccessibility;
  return announce.mock.calls.map(([text]) => text);
}

afterEach(() => jest.clearAllMocks());

test("announces the error of a request", async () => {
  await render(<ErrorBanner error={{ code: "TIMEOUT" }} />);

  expect(listAnnouncements()).toEqual(["This is taking too long. Try again."]);
});

test("announces a field's error after its label", async () => {
  await render(<FieldLayout label="Phone" />);

  await screen.rerender(<FieldLayout label="Phone" errorMessage="Fill this in." />);

  expect(listAnnouncements()).toEqual(["Phone\nFill this in."]);
});

test("announces an error again only when its text changes", async () => {
  await render(<Banner tone="danger" message="Sold out" />);

  await screen.rerender(<Banner tone="danger" message="Sold out" />);
  await screen.rerender(<Banner tone="danger" message="Bookings are closed" />);

  expect(listAnnouncements()).toEqual(["Sold out", "Bookings are closed"]);
});

test("does not announce an informational banner", async () => {
  await render(<Banner message="Refunds take a week" />);

  expect(listAnnouncements()).toEqual([]);
});

test("announces a screen that failed to load", async () => {
  await render(<EmptyState icon={TriangleAlert} title="Not loaded" message="Try again" />);

  expect(listAnnouncements()).toEqual(["Not loaded\nTry again"]);
});

test("announces the question of a ConfirmPrompt", async () => {
  await render(<ConfirmPrompt title="Delete this stop?" confirmLabel="Delete" />);

  expect(listAnnouncements()).toEqual(["Delete this stop?"]);
});

test("announces the new value of a Stepper", async () => {
  await render(<Stepper label="T-shirts" value={1} max={5} onChange={() => {}} />);

  await pressButton("Increase T-shirts");

  expect(listAnnouncements()).toEqual(["2"]);
});
