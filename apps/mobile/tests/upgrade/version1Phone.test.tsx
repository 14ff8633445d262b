import AsyncStorage from "@react-native-async-storage/async-storage";
import phone from "@rueda/dev-api/releases/version1/phone.json";
import recording from "@rueda/dev-api/releases/version1/responses.json";
import { screen, waitFor } from "@testing-library/react-native";
import { difference, flattenObject, uniq } from "es-toolkit";

import { baseApi } from "../../src/api/client/baseApi";
import { listStoredTexts } from "../support/chatSteps";
import { getCheckedInAt } from "../support/doorSteps";
import { createFakeDeviceServices } from "../support/fakeDeviceServices";
import { network } from "../support/network";
import { renderApp } from "../support/renderApp";
import { setDeviceTime } from "../support/setDeviceTime";
import { fixtures, testApiOptions } from "../support/testApi";
import { openStore } from "../support/testStore";

testApiOptions.databaseKind = "version1";

function readReleasedSlice(name) {
  return JSON.parse(phone.asyncStorage[`rueda.${name}.0`]);
}

const [queuedScan] = readReleasedSlice("scanQueue");
const [unsentMessage] = readReleasedSlice("chatOutbox");
const { eventId } = queuedScan;
const bookings = recording.responses.attendee["/me/bookings"];

/** Returns the services of a phone that holds what version 1 stored. */
async function restorePhone() {
  await fixtures.setServerTime(recording.capturedAt);
  setDeviceTime(recording.capturedAt);
  await AsyncStorage.multiSet(Object.entries(phone.asyncStorage));
  const services = createFakeDeviceServices();
  for (const [key, value] of Object.entries(phone.secureStore)) services.storedItems.set(key, value);
  return services;
}

async function launchOffline(path) {
  await network.setOffline(true);
  return renderApp({ services: await restorePhone(), path });
}

/** The key paths of `data`, without array indexes and with every prefix. */
function listKeyPaths(data) {
  const paths = Object.keys(flattenObject({ data })).map((path) => path.replace(/\.\d+/g, "").split("."));
  return uniq(paths.flatMap((keys) => keys.map((_key, index) => keys.slice(0, index + 1).join("."))));
}

test.each([
  "account",
  "chatDrafts",
  "chatOutbox",
  "chatSnapshots",
  "guestLists",
  "offlineCache",
  "scanQueue"
])("keeps the contents of the %s slice", async (name) => {
  const store = await openStore({ services: await restorePhone() });

  expect(store.getState()[name]).toMatchObject(readReleasedSlice(name));
});

test("gives each cached response every field that the server now sends", async () => {
  const store = await openStore({ services: await restorePhone() });
  const missingPaths = [];

  for (const { endpointName, originalArgs, data } of Object.values(store.getState().offlineCache)) {
    const query = baseApi.endpoints[endpointName].initiate(originalArgs, { forceRefetch: true });
    const currentData = await store.dispatch(query).unwrap();
    const paths = difference(listKeyPaths(currentData), listKeyPaths(data));
    missingPaths.push(...paths.map((path) => `${endpointName}: ${path}`));
  }

  expect(missingPaths).toEqual([]);
});

test("shows the entry code without a network", async () => {
  const booking = bookings.find((candidate) => candidate.eventId === eventId);

  await launchOffline(`/bookings/${booking.id}/qr`);

  expect(await screen.findByText("Lucía Fernández")).toBeOnTheScreen();
});

test("shows a booking with instalments left without a network", async () => {
  const booking = bookings.find((candidate) => candidate.outstandingCents > 0);

  await launchOffline(`/bookings/${booking.id}`);

  expect(await screen.findByText(booking.event.name)).toBeOnTheScreen();
});

test("uploads the queued scan", async () => {
  await renderApp({ services: await restorePhone() });

  await waitFor(async () => expect(await getCheckedInAt({ id: queuedScan.bookingId })).not.toBeNull());
});

test("sends the unsent message", async () => {
  await renderApp({ services: await restorePhone() });

  await waitFor(async () =>
    expect(await listStoredTexts(unsentMessage.channel)).toContain(unsentMessage.text)
  );
});
