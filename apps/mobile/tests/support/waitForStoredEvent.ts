import { waitFor } from "@testing-library/react-native";

import { fixtures } from "./testApi";

export function waitForStoredEvent(event, expected) {
  return waitFor(async () => expect(await fixtures.getEvent(event.id)).toMatchObject(expected));
}
