import { fireEvent, screen } from "@testing-library/react-native";

/** Waits until the button is on screen and enabled. */
export async function pressButton(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole("button", { name, disabled: false }));
}

export async function pressText(text: string | RegExp) {
  await fireEvent.press(await screen.findByText(text));
}

/** Presses a tab, a checkbox or another element by its accessibility label. */
export async function pressLabel(label: string | RegExp) {
  await fireEvent.press(await screen.findByLabelText(label));
}

export async function fillField(label: string | RegExp, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function setSwitch(name: string | RegExp, value: boolean) {
  await fireEvent(await screen.findByRole("switch", { name, disabled: false }), "valueChange", value);
}
