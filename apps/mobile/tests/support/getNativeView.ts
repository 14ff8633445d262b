import { screen } from "@testing-library/react-native";

/** The first host element of `type`, such as `Modal`. */
export function getNativeView(type: string) {
  return screen.container.queryAll((element) => element.type === type)[0];
}
