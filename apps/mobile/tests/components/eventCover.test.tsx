import { act, render, screen } from "@testing-library/react-native";
import { Provider } from "react-redux";

import { EventCover } from "../../src/components/events/EventCover";
import { openStore } from "../support/testStore";

const event = { city: "Conil", startDate: "2027-07-09", coverPhotoUrl: "/photos/poster" };

test.each([
  ["hero", 1080 / 1350],
  ["card", 2.2]
])("variant %s shows a portrait poster at aspect ratio %d", async (variant, expectedRatio) => {
  await render(
    <Provider store={await openStore()}>
      <EventCover event={event} variant={variant} />
    </Provider>
  );
  const [image] = screen.container.queryAll((element) => element.type.includes("ExpoImage"));

  await act(async () => image.props.onLoad({ nativeEvent: { source: { width: 1080, height: 1350 } } }));

  expect(screen.root).toHaveStyle({ aspectRatio: expectedRatio });
});
