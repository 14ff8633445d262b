import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { viewControls } from "../support/fakeDeviceServices/fakeViews";
import { fillField, pressButton, pressLabel, pressText, setSwitch } from "../support/interactions";
import { openEventTool } from "../support/openEventTool";
import { fixtures } from "../support/testApi";
import { waitForStoredEvent } from "../support/waitForStoredEvent";

async function waitForStoredCodes(event, expectedCodes) {
  await waitFor(async () => {
    expect((await fixtures.staff.get(`/events/${event.id}/discount-codes`)).data).toMatchObject(
      expectedCodes
    );
  });
}

describe("event details", () => {
  test("saves the venue address, the conditions and the minimum first payment", async () => {
    const { event } = await fixtures.createEventFixture();
    await openEventTool(event, "/details");

    await fillField("Venue address", "Hotel Playa, Av. del Mar 1");
    await pressButton(/^Advanced/);
    await fillField("Booking conditions", "No refunds after 1 May.");
    await fillField("Minimum first payment", "49,50");
    await pressButton("Save");

    await waitForStoredEvent(event, {
      venueAddress: "Hotel Playa, Av. del Mar 1",
      conditions: "No refunds after 1 May.",
      minFirstPaymentCents: 4_950
    });
  });
});

describe("options and extras", () => {
  test("saves an option's name and advanced settings", async () => {
    const { event } = await fixtures.createEventFixture({
      roomOptions: [
        { type: "single", priceCents: 30_000, capacity: 5 },
        { type: "shared_double", priceCents: 17_900, capacity: 9 }
      ]
    });
    await openEventTool(event, "/edit");
    await pressText("Shared double room");

    await fillField("Name", "Sea-view triple");
    await pressButton(/^Advanced/);
    await fillField("What's included", "Half board");
    await pressButton("Add a price change");
    await pressButton("First day at the new price");
    await viewControls.confirmDateTime("2099-02-01");
    await fillField("New price", "199");
    await pressButton("Beds per room");
    await pressText("3");
    await pressButton("Availability");
    await pressText("Staff only");
    await pressButton("Save");

    const expectedOption = {
      name: "Sea-view triple",
      description: "Half board",
      priceSteps: [{ startDate: "2099-02-01", priceCents: 19_900 }],
      bedsPerRoom: 3,
      saleStatus: "staff_only"
    };
    await waitForStoredEvent(event, {
      roomOptions: expect.arrayContaining([expect.objectContaining(expectedOption)])
    });
  });

  test("shows an option's name in the booking list", async () => {
    const roomOptions = [{ type: "pass", name: "Party pass", priceCents: 4_500, capacity: 5 }];
    const { event, booking } = await fixtures.createBookingFixture({
      eventFixture: await fixtures.createEventFixture({ roomOptions })
    });

    await openEventTool(event, "/bookings");

    expect(await screen.findByText(`${booking.reference} · Party pass`)).toBeOnTheScreen();
  });

  test("reports two price steps on one date, even when Advanced is collapsed", async () => {
    const priceSteps = [{ startDate: "2099-02-01", priceCents: 19_900 }];
    const { event } = await fixtures.createEventFixture({
      roomOptions: [{ type: "single", priceCents: 17_900, priceSteps, capacity: 5 }]
    });
    await openEventTool(event, "/edit");
    await pressText("Single room");
    await pressButton("Add a price change");
    await pressText("Choose");
    await viewControls.confirmDateTime("2099-02-01");
    await fireEvent.changeText(screen.getAllByLabelText("New price")[1], "219");

    await pressButton(/^Advanced/);
    await pressButton("Save");

    expect(await screen.findByText("Each price needs a different start date.")).toBeOnTheScreen();
  });

  test("adds an extra that has stock per size and requires a bed", async () => {
    const { event } = await fixtures.createEventFixture({ extras: [] });
    await openEventTool(event, "/edit");
    await pressButton("Add an extra");

    await fillField("Name", "Slippers");
    await fillField("Price", "9");
    await fillField("Sizes", "38.5, 42");
    await pressButton(/^Advanced/);
    await setSwitch("Stock per size", true);
    await setSwitch("Only with accommodation", true);
    await fillField("Size 38.5", "7");
    await pressButton("Save");

    const sizeStocks = [
      { size: "38.5", stock: 7 },
      { size: "42", stock: 0 }
    ];
    await waitForStoredEvent(event, { extras: [{ sizeStocks, requiresBed: true }] });
  });

  test("keeps a sale in one size while the stock of another is edited", async () => {
    const sizeStocks = [
      { size: "S", stock: 5 },
      { size: "M", stock: 5 }
    ];
    const eventFixture = await fixtures.createEventFixture({
      extras: [{ name: "T-shirt", priceCents: 2_000, sizes: ["S", "M"], stock: 0, sizeStocks }]
    });
    const { event, extra } = eventFixture;
    await openEventTool(event, "/edit");
    await pressText("T-shirt");
    await fillField("Size S", "9");
    await fixtures.createBookingFixture({ eventFixture, extras: [{ extraId: extra.id, size: "M", qty: 2 }] });

    await pressButton("Save");

    await waitForStoredEvent(event, { extras: [{ sizeStocks: [{ stock: 9 }, { stock: 3 }] }] });
  });
});

describe("codes", () => {
  async function openCodes(fields) {
    const { event } = await fixtures.createEventFixture();
    const { data: discountCode } = await fixtures.staff.post(`/events/${event.id}/discount-codes`, fields);
    return { event, discountCode, ...(await openEventTool(event, "/codes")) };
  }

  test("adds a code with every term", async () => {
    const { event, roomOption, collaborator } = await fixtures.createEventFixture();
    await openEventTool(event, "/codes");
    await pressButton("Add a code");

    await fillField("Code", "yoel 10");
    await fillField("Percentage off", "10");
    await pressButton("Collaborator");
    await pressText(collaborator.user.name);
    await fillField("Commission (%)", "5");
    await pressButton(/^Advanced/);
    await fillField("Use limit", "15");
    await pressButton("Last day to use it");
    await viewControls.confirmDateTime(event.lastDueDate);
    await pressLabel("Single room");
    await pressButton("Save");

    await waitForStoredCodes(event, [
      {
        code: "YOEL10",
        percent: 10,
        amountCents: null,
        collaboratorId: collaborator.id,
        commissionPercent: 5,
        maxUses: 15,
        expiryDate: event.lastDueDate,
        roomOptionIds: [roomOption.id]
      }
    ]);
  });

  test("replaces a percentage with an amount", async () => {
    const { event } = await openCodes({ code: "AMIGOS", percent: 10 });
    await pressText("AMIGOS");

    await pressButton("Discount");
    await pressText("An amount");
    await fillField("Amount off per person", "12,50");
    await pressButton("Save");

    await waitForStoredCodes(event, [{ percent: null, amountCents: 1_250 }]);
  });

  test("lists a concurrent change, then saves without undoing it", async () => {
    const { event, discountCode } = await openCodes({ code: "AMIGOS" });
    await pressText("AMIGOS");
    await setSwitch("Dancers can use it", false);
    await fixtures.staff.patch(`/discount-codes/${discountCode.id}`, { maxUses: 20 });

    await pressButton("Save");
    await screen.findByText(/Use limit: 20/);
    await pressButton("Save");

    await waitForStoredCodes(event, [{ isEnabled: false, maxUses: 20 }]);
  });

  test("shares the event's link with the code", async () => {
    const { event, services } = await openCodes({ code: "SON&AÑO" });

    await pressButton("Share the link with SON&AÑO");

    expect(services.links.shareText).toHaveBeenCalledWith(
      expect.stringContaining(`/e/${event.id}?code=SON%26A%C3%91O`)
    );
  });
});
