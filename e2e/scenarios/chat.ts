import { requireData } from "@rueda/dev-api/client/ApiClient";
import { ChatClient } from "@rueda/dev-api/client/ChatClient";
import { UserClient } from "@rueda/dev-api/client/UserClient";
import { chatPhrases } from "@rueda/dev-api/seed/chatPhrases";
import { renderSunrisePhoto } from "@rueda/dev-api/seed/renderSunrisePhoto";
import { testLogins } from "@rueda/dev-api/testLogins";
import { getEventChannel } from "@rueda/shared/rules/chatChannels";
import type { Booking } from "@rueda/shared/schemas/bookings";
import type { Page } from "playwright-core";

import type { Scenario } from "../screenshots/Scenario.ts";
import { fillField, pressButton } from "../support/pageSteps.ts";

async function getEventId({ baseUrl }: UserClient, status = "running"): Promise<string> {
  const attendee = await UserClient.signIn(baseUrl, testLogins.attendee);
  const bookings = await requireData(attendee.get<Booking[]>("/me/bookings"));
  const booking = bookings.find(({ event }) => event.status === status);
  if (!booking) throw new Error(`the attendee has no booking for an event with status ${status}`);
  return booking.eventId;
}

const getHubPath = async (client: UserClient) => `/events/${await getEventId(client)}/hub/chat`;
const getAdminChatPath = async (client: UserClient) => `/events/${await getEventId(client)}/chat?tab=admin`;
const getInboxPath = async (client: UserClient) => `/manage/events/${await getEventId(client)}/chats`;
const getReportsPath = async (client: UserClient) => `/manage/events/${await getEventId(client)}/reports`;

async function sendNumberedMessages(client: UserClient, messageCount: number): Promise<void> {
  const staff = await UserClient.signIn(client.baseUrl, testLogins.staff);
  const chat = await ChatClient.open(staff, getEventChannel(await getEventId(client)));
  for (let number = 1; number <= messageCount; number += 1) {
    await chat.sendMessage({ text: `Raffle ticket ${number} of ${messageCount}` });
  }
}

const openMenu = (page: Page) => page.getByText(chatPhrases.dressCode.es).click();

export const scenarios: Scenario[] = [
  {
    name: "unread-bookings",
    role: "attendee",
    path: "/bookings",
    steps: (page) =>
      page
        .getByText(/Event chat: /)
        .first()
        .waitFor()
  },
  { name: "unread-manage", role: "staff", path: "/manage" },
  { name: "event", role: "attendee", path: getHubPath },
  { name: "history", role: "attendee", path: getHubPath, viewportHeight: 1700 },
  { name: "menu", role: "attendee", path: getHubPath, steps: openMenu },
  {
    name: "languages",
    role: "attendee",
    path: getHubPath,
    async steps(page) {
      await openMenu(page);
      await pressButton(page, "Translate");
    }
  },
  {
    name: "already-translated",
    role: "attendee",
    path: getHubPath,
    async steps(page) {
      await openMenu(page);
      await pressButton(page, "Translate");
      await page.getByRole("radio", { name: "Español" }).click();
      await page.getByText("Choose the original language").scrollIntoViewIfNeeded();
    }
  },
  {
    name: "translation-switch",
    role: "attendee",
    path: getHubPath,
    steps: (page) => pressButton(page, "Translation")
  },
  {
    name: "translated",
    role: "attendee",
    path: getHubPath,
    async steps(page, client) {
      await pressButton(page, "Translation");
      await page.getByRole("switch").click();
      await pressButton(page, "Close");
      await page.getByText(chatPhrases.dressCode.en).waitFor();
      const staff = await UserClient.signIn(client.baseUrl, testLogins.staff);
      (await ChatClient.open(staff, getEventChannel(await getEventId(client)))).sendTyping();
    }
  },
  { name: "photo", role: "attendee", path: getHubPath, steps: (page) => pressButton(page, "Open photo") },
  {
    name: "report",
    role: "attendee",
    path: getHubPath,
    async steps(page) {
      await openMenu(page);
      await pressButton(page, "Report");
      await page.getByRole("radio", { name: "Spam" }).click();
    }
  },
  {
    name: "reply",
    role: "attendee",
    path: getAdminChatPath,
    async steps(page) {
      await page.getByText(chatPhrases.checkoutAnswer.en).click();
      await pressButton(page, "Reply");
      await pressButton(page, "Add a photo");
      const [fileChooser] = await Promise.all([
        page.waitForEvent("filechooser"),
        pressButton(page, "Choose from library")
      ]);
      await fileChooser.setFiles({
        name: "sunrise.jpg",
        mimeType: "image/jpeg",
        buffer: await renderSunrisePhoto()
      });
      await fillField(page, "Message", "Thank you! This is our view");
      await page.getByText("Ready to send").waitFor();
    }
  },
  {
    name: "empty",
    role: "attendee",
    path: async (client) => `/events/${await getEventId(client, "open")}/chat?tab=admin`
  },
  { name: "locked", role: "newcomer", path: async (client) => `/events/${await getEventId(client)}/chat` },
  { name: "staff-inbox", role: "staff", path: getInboxPath },
  {
    name: "staff-conversation",
    role: "staff",
    path: getInboxPath,
    steps: (page) => pressButton(page, /Jonas/)
  },
  { name: "reports", role: "staff", path: getReportsPath },
  { name: "delete", role: "staff", path: getReportsPath, steps: (page) => pressButton(page, "Delete") },
  {
    name: "first-unread",
    role: "attendee",
    async path(client) {
      await sendNumberedMessages(client, 70);
      return getHubPath(client);
    },
    steps: (page) => page.getByText("Raffle ticket 1 of 70").waitFor()
  },
  {
    name: "missed-messages",
    role: "attendee",
    path: getHubPath,
    async steps(page, client) {
      await pressButton(page, "Go to the latest message");
      await page.getByRole("tab", { name: "Event chat", exact: true }).waitFor();
      await sendNumberedMessages(client, 40);
      await page.getByRole("button", { name: "Go to the latest message" }).waitFor();
    }
  },
  {
    name: "report-copy",
    role: "staff",
    async path(staff) {
      const sender = await UserClient.signIn(staff.baseUrl, testLogins.attendee);
      const chat = await ChatClient.open(sender, getEventChannel(await getEventId(staff)));
      const { id } = await chat.sendMessage({ text: "Cheap passes for sale, write to me" });
      await requireData(staff.post(`/messages/${id}/reports`, { reason: "spam" }));
      await requireData(sender.delete(`/messages/${id}`));
      return getReportsPath(staff);
    }
  },
  {
    name: "muted",
    role: "attendee",
    path: getHubPath,
    async steps(_page, client) {
      const staff = await UserClient.signIn(client.baseUrl, testLogins.staff);
      await requireData(staff.put(`/events/${await getEventId(client)}/mutes/${client.id}`));
    }
  },
  {
    name: "muted-users",
    role: "staff",
    path: getReportsPath,
    steps: (page) => page.getByRole("tab", { name: "Muted" }).click()
  }
];
