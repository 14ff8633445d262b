import { screen, waitFor } from "@testing-library/react-native";

import { createFakeDeviceServices } from "../support/fakeDeviceServices";
import { pressButton, pressText } from "../support/interactions";
import { network } from "../support/network";
import { createProgrammeFixture, sonClass } from "../support/programmeFixture";
import { setAppState } from "../support/renderApp";
import { setDeviceTime } from "../support/setDeviceTime";
import { fixtures } from "../support/testApi";

/** Saturday, 10:30 to 11:30 in Madrid. */
const rumbaClass = {
  title: "Rumba",
  start: "2027-04-03T08:30:00Z",
  end: "2027-04-03T09:30:00Z",
  room: "Terraza",
  level: "Advanced"
};
const sundayLunch = {
  title: "Lunch",
  start: "2027-04-04T14:00:00+02:00",
  end: "2027-04-04T15:00:00+02:00",
  room: "Restaurant"
};

describe("programme", () => {
  test("shows a Madrid session at 2027-04-03T08:00Z as 10:00 on a London phone in March", async () => {
    const { openProgramme } = await createProgrammeFixture([sonClass]);
    expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe("Europe/London");

    await openProgramme();

    await screen.findByText("Son");
    expect(screen.getAllByText(/^\d\d:\d\d$/).map((time) => time.props.children)).toEqual(["10:00", "11:00"]);
  });

  test("lists a party from 23:00 to 04:00 on 27 March 2027 once, under Saturday, 4 hours long", async () => {
    const party = {
      title: "Party",
      start: "2027-03-27T23:00:00+01:00",
      end: "2027-03-28T04:00:00+02:00",
      room: "Gran Salón"
    };
    const { openProgramme } = await createProgrammeFixture([party], "2027-03-26");

    await openProgramme();

    expect(await screen.findAllByText("Party")).toHaveLength(1);
    expect(screen.getByRole("tab")).toHaveTextContent("Sat 27 Mar");
    expect(screen.getByText("Gran Salón · 4 h")).toBeOnTheScreen();
  });

  test("lists a social on Sunday at 01:30 as Saturday's last entry", async () => {
    const social = {
      title: "Social",
      start: "2027-04-04T01:30:00+02:00",
      end: "2027-04-04T05:00:00+02:00",
      room: "Gran Salón"
    };
    const { openProgramme } = await createProgrammeFixture([social, sundayLunch, sonClass]);

    await openProgramme();

    const titles = await screen.findAllByText(/^(Son|Social|Lunch)$/);
    expect(titles.map((title) => title.props.children)).toEqual(["Son", "Social"]);
  });

  test("filters by day", async () => {
    const { openProgramme } = await createProgrammeFixture([sonClass, sundayLunch]);
    await openProgramme();

    await pressText("Sun 4 Apr");

    expect(await screen.findByText("Lunch")).toBeOnTheScreen();
    expect(screen.queryByText("Son")).not.toBeOnTheScreen();
  });

  test("filters by level", async () => {
    const { openProgramme } = await createProgrammeFixture([sonClass, rumbaClass]);
    await openProgramme();

    await pressButton("Advanced");

    expect(await screen.findByText("Rumba")).toBeOnTheScreen();
    expect(screen.queryByText("Son")).not.toBeOnTheScreen();
  });

  test("shows what is on now and next in the hub", async () => {
    const { event, openProgramme } = await createProgrammeFixture([sonClass, rumbaClass, sundayLunch]);
    setDeviceTime("2027-04-03T10:10:00+02:00");

    await openProgramme({ path: `/events/${event.id}/hub/programme` });

    const [nowSummary, nextSummary] = await screen.findAllByRole("summary");
    expect(nowSummary).toHaveTextContent("NowSonSala Habana");
    expect(nextSummary).toHaveTextContent("Next · 10:30RumbaTerraza");
  });

  test("opens on the current day", async () => {
    const { openProgramme } = await createProgrammeFixture([sonClass, sundayLunch]);
    setDeviceTime("2027-04-04T09:00:00+02:00");

    await openProgramme();

    expect(await screen.findByRole("tab", { selected: true })).toHaveTextContent("Sun 4 Apr");
  });

  test("collapses the day's ended sessions until they are requested", async () => {
    const endedClasses = ["Sala 1", "Sala 2", "Sala 3"].map((room) => ({ ...sonClass, room }));
    const { openProgramme } = await createProgrammeFixture([...endedClasses, rumbaClass]);
    setDeviceTime("2027-04-03T11:10:00+02:00");
    await openProgramme();
    await screen.findByText("On now");
    expect(screen.queryByText("Son")).not.toBeOnTheScreen();

    await pressButton("Show earlier sessions");

    await waitFor(() => expect(screen.getAllByText("Son")).toHaveLength(3));
  });

  test("explains an empty programme", async () => {
    const { openProgramme } = await createProgrammeFixture([]);

    await openProgramme();

    expect(await screen.findByText("The programme is on its way")).toBeOnTheScreen();
  });
});

describe("favourites", () => {
  test("warns on both favourites that overlap", async () => {
    const { openProgramme } = await createProgrammeFixture([sonClass, rumbaClass]);
    await openProgramme();

    await pressButton("Favourite: Son");
    await pressButton("Favourite: Rumba");

    expect(await screen.findByText("Clashes with Rumba")).toBeOnTheScreen();
    expect(screen.getByText("Clashes with Son")).toBeOnTheScreen();
  });

  test("keeps a favourite that was added offline across a restart", async () => {
    const { path, openProgramme } = await createProgrammeFixture([sonClass, rumbaClass]);
    const { restartApp } = await openProgramme();
    await screen.findByText("Son");
    await network.setOffline(true);

    await pressButton("Favourite: Rumba");
    await restartApp({ path });
    await pressButton("Favourites");

    expect(await screen.findByText("Rumba")).toBeOnTheScreen();
    expect(screen.queryByText("Son")).not.toBeOnTheScreen();
  });

  test("requests exact alarms when a reminder could be late", async () => {
    const { openProgramme } = await createProgrammeFixture([sonClass]);
    const services = createFakeDeviceServices();
    services.notifications.exactAlarms.setPermission("denied");
    await openProgramme({ services });

    await pressButton("Favourite: Son");
    await pressButton("Allow on-time reminders");

    expect(services.notifications.exactAlarms.requestPermission).toHaveBeenCalled();
  });

  test("links to Settings when notifications are denied", async () => {
    const { openProgramme } = await createProgrammeFixture([sonClass]);
    const services = createFakeDeviceServices();
    services.notifications.setPermission("denied");
    await openProgramme({ services });

    await pressButton("Favourite: Son");
    await pressButton("Favourites");
    await pressButton("Open Settings");

    expect(services.links.openSettings).toHaveBeenCalled();
  });
});

describe("reminders", () => {
  /** The Son class is a favourite whose reminder is scheduled. */
  async function createReminderFixture() {
    const fixture = await createProgrammeFixture([sonClass]);
    const app = await fixture.openProgramme();
    const listReminders = () => [...app.services.notifications.scheduledById.values()];
    await pressButton("Favourite: Son");
    await waitFor(() => expect(listReminders()).toHaveLength(1));
    return {
      ...fixture,
      ...app,
      listReminders,
      sessionPath: `/programme-sessions/${fixture.sessions[0].id}`
    };
  }

  test("schedules a notification 15 minutes before a favourite", async () => {
    const { path, listReminders } = await createReminderFixture();

    expect(listReminders()).toMatchObject([
      {
        title: "Son",
        body: "Starts at 10:00 · Sala Habana",
        triggerAt: new Date("2027-04-03T07:45Z"),
        data: { path }
      }
    ]);
  });

  test("cancels the notification when the favourite is removed", async () => {
    const { listReminders } = await createReminderFixture();

    await pressButton("Favourite: Son");

    await waitFor(() => expect(listReminders()).toEqual([]));
  });

  test("reschedules a moved session at the next launch, on any screen", async () => {
    const { sessionPath, restartApp, listReminders } = await createReminderFixture();

    await fixtures.staff.put(sessionPath, { ...sonClass, start: "2027-04-03T08:30:00Z" });
    await restartApp();

    await waitFor(() =>
      expect(listReminders()).toMatchObject([{ triggerAt: new Date("2027-04-03T08:15Z") }])
    );
  });

  test("cancels the notification of a deleted session when the app returns to the foreground", async () => {
    const { sessionPath, listReminders } = await createReminderFixture();
    await setAppState("background");

    await fixtures.staff.delete(sessionPath);
    await setAppState("active");

    await waitFor(() => expect(listReminders()).toEqual([]));
  });

  test("cancels the notification after the booking is cancelled", async () => {
    const fixture = await createReminderFixture();

    await fixtures.cancelBooking(fixture);
    await fixture.restartApp();

    await waitFor(() => expect(fixture.listReminders()).toEqual([]));
  });
});
