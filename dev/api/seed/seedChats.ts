import { getAdminChannel, getEventChannel } from "@rueda/shared/rules/chatChannels";
import type { MessageFrame } from "@rueda/shared/schemas/chat";
import type { UploadedPhoto } from "@rueda/shared/schemas/photos";
import { subMinutes } from "date-fns";

import { requireData } from "../client/ApiClient.ts";
import { ChatClient } from "../client/ChatClient.ts";
import type { UserClient } from "../client/UserClient.ts";
import { chatPhrases } from "./chatPhrases.ts";
import { renderSunrisePhoto } from "./renderSunrisePhoto.ts";
import type { SeedContext } from "./seedContext.ts";

const MINUTES_PER_DAY = 24 * 60;

/** The returned function sends a phrase in the user's language and marks the chat as read by that user. */
function createPhraseSender({ clock, now }: SeedContext, channel: string) {
  return async (
    ageMinutes: number,
    user: UserClient,
    phrase: keyof typeof chatPhrases,
    content?: Pick<MessageFrame, "photoUrl" | "replyToId">
  ) => {
    clock.setTime(subMinutes(now, ageMinutes));
    const chat = await ChatClient.open(user, channel);
    const message = await chat.sendMessage({ text: chatPhrases[phrase][user.user.language], ...content });
    chat.sendRead(message.sequence);
    await chat.flushFrames();
    await chat.socket.close();
    return message;
  };
}

async function seedEventChat(context: SeedContext): Promise<void> {
  const { staff, attendee, runningEvent } = context;
  const { maria, javier, camille, jonas, annika, giulia, matteo, ines, alvaro } = context.dancers;
  const sendPhrase = createPhraseSender(context, getEventChannel(runningEvent.id));
  const { photoUrl } = await requireData(
    giulia.uploadFile<UploadedPhoto>("/photos", await renderSunrisePhoto(), "sunrise.jpg")
  );

  await sendPhrase(MINUTES_PER_DAY + 60, staff, "welcome");
  const dinner = await sendPhrase(MINUTES_PER_DAY + 40, maria, "dinner");
  await sendPhrase(MINUTES_PER_DAY + 38, ines, "joining", { replyToId: dinner.id });
  const spam = await sendPhrase(MINUTES_PER_DAY + 30, alvaro, "spam");
  const lostShoes = await sendPhrase(MINUTES_PER_DAY + 20, annika, "lostShoes");
  await sendPhrase(MINUTES_PER_DAY + 12, matteo, "foundShoes", { replyToId: lostShoes.id });
  await sendPhrase(MINUTES_PER_DAY + 11, annika, "thanks");

  await sendPhrase(55, giulia, "sunrise", { photoUrl });
  const question = await sendPhrase(24, camille, "beachRueda");
  await sendPhrase(22, attendee, "beachTime", { replyToId: question.id });
  await sendPhrase(9, javier, "speaker");
  await sendPhrase(8, javier, "dressCode");

  for (const reporter of [jonas, ines]) {
    await requireData(reporter.post(`/messages/${spam.id}/reports`, { reason: "spam" }));
  }
}

async function seedAdminChats(context: SeedContext): Promise<void> {
  const { staff, attendee, runningEvent } = context;
  const { camille, jonas } = context.dancers;
  const createAdminSender = (user: UserClient) =>
    createPhraseSender(context, getAdminChannel(runningEvent.id, user.id));

  const sendInJonasChat = createAdminSender(jonas);
  await sendInJonasChat(48, jonas, "airConditioning");
  await sendInJonasChat(47, jonas, "helpRequest");

  const sendInCamilleChat = createAdminSender(camille);
  await sendInCamilleChat(35, camille, "shirtSize");

  const sendInAttendeeChat = createAdminSender(attendee);
  const question = await sendInAttendeeChat(30, attendee, "lateCheckout");
  await sendInAttendeeChat(15, staff, "checkoutAnswer", { replyToId: question.id });
}

export async function seedChats(context: SeedContext): Promise<void> {
  await seedEventChat(context);
  await seedAdminChats(context);
}
