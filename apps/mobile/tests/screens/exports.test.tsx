import { screen, waitFor } from "@testing-library/react-native";

import { pressButton, pressText } from "../support/interactions";
import { network } from "../support/network";
import { openEventTool } from "../support/openEventTool";
import { createSalesFixture } from "../support/salesFixture";
import { fixtures } from "../support/testApi";

async function waitForSharedFile({ fileSharing }) {
  await waitFor(() => expect(fileSharing.shareFile).toHaveBeenCalled());
  const [{ fileName, content }] = fileSharing.shareFile.mock.lastCall;
  return { fileName, text: Buffer.from(content).toString() };
}

test("shares a table as XLSX", async () => {
  const { event } = await createSalesFixture();
  const { services } = await openEventTool(event, "/exports");

  await pressText("Rooming list");

  expect(await waitForSharedFile(services)).toEqual({
    fileName: "cadiz-salsa-weekend-rooming-list.xlsx",
    text: expect.stringContaining("xl/workbook.xml")
  });
});

test("shares a table as CSV", async () => {
  const { event } = await createSalesFixture();
  const { services } = await openEventTool(event, "/exports");

  await pressText("CSV");
  await pressText("Bookings");

  expect(await waitForSharedFile(services)).toEqual({
    fileName: "cadiz-salsa-weekend-bookings.csv",
    text: expect.stringContaining("María Díaz")
  });
});

test("shares this year's accounting entries", async () => {
  const { event } = await createSalesFixture();
  const { services } = await openEventTool(event, "/exports");
  const year = new Date().getFullYear();

  await pressText("Accountant's export");
  await pressText("This year");
  await pressButton("Share the file");

  expect((await waitForSharedFile(services)).fileName).toBe(`accounting-${year}-01-01-${year}-12-31.xlsx`);
});

test("reports a failed export and shares nothing", async () => {
  const { event } = await fixtures.createEventFixture();
  const { services } = await openEventTool(event, "/exports");
  network.interceptRoute(`GET /events/${event.id}/exports/payments.xlsx`, { status: 500 });

  await pressText("Payments");

  expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
  expect(services.fileSharing.shareFile).not.toHaveBeenCalled();
});
