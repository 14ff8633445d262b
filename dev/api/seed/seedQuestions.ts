import type { DanceRole } from "@rueda/shared/schemas/danceRoles";
import type { Event, EventDetail } from "@rueda/shared/schemas/events";
import type { Answers, CreateQuestionRequest, Question } from "@rueda/shared/schemas/questions";

import { requireData } from "../client/ApiClient.ts";
import type { SeedContext } from "./seedContext.ts";

const questions: (CreateQuestionRequest & { sampleAnswer: string })[] = [
  { preset: "id_number", sampleAnswer: "00000000T" },
  { preset: "birth_date", sampleAnswer: "1988-03-09" },
  { preset: "diet", sampleAnswer: "vegetarian" },
  {
    type: "choice",
    label: "Your level in rueda",
    choices: ["Beginner", "Improver", "Advanced"],
    sampleAnswer: "Improver"
  }
];

const guests: { name: string; roommateName: string; danceRole: DanceRole; bedsPerRoom: number }[] = [
  { name: "Rocío Vidal", roommateName: "Paula, Irene", danceRole: "follower", bedsPerRoom: 4 },
  { name: "Paula Cano", roommateName: "Rocío", danceRole: "follower", bedsPerRoom: 4 },
  { name: "Irene Salas", roommateName: "Rocío y Paula", danceRole: "both", bedsPerRoom: 4 },
  { name: "Hugo Ferrer", roommateName: "Clara Roig", danceRole: "leader", bedsPerRoom: 2 },
  { name: "Clara Roig", roommateName: "Hugo Ferrer", danceRole: "follower", bedsPerRoom: 2 }
];

/** Adds questions and balanced roles to the event of `seedAdvancedEvent`, where followers then wait. */
export async function seedQuestions({ staff, dancers }: SeedContext): Promise<void> {
  const events = await requireData(staff.get<Event[]>("/events"));
  const eventPath = `/events/${events.find(({ name }) => name === "Son y Sol")?.id}`;
  const settings = { asksDanceRole: true, maxRoleImbalance: 2, answerLeadDays: 7 };
  const { roomOptions } = await requireData(staff.patch<EventDetail>(eventPath, settings));

  const answers: Answers = {};
  for (const { sampleAnswer, ...fields } of questions) {
    const { id } = await requireData(staff.post<Question>(`${eventPath}/questions`, fields));
    answers[id] = sampleAnswer;
  }

  for (const [index, { name, bedsPerRoom, ...choices }] of guests.entries()) {
    const roomOptionId = roomOptions.find((option) => option.bedsPerRoom === bedsPerRoom)?.id ?? "";
    await requireData(
      staff.createBooking({
        ...choices,
        roomOptionId,
        attendee: { name },
        method: "cash",
        answers: index === 0 ? answers : {}
      })
    );
  }
  await requireData(
    dancers.elodie.post(`/room-options/${roomOptions[0]?.id}/waitlist-entries`, { danceRole: "follower" })
  );
}
