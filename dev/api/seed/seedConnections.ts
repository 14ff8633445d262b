import { requireData } from "../client/ApiClient.ts";
import { connectUsers } from "../client/connectUsers.ts";
import type { SeedContext } from "./seedContext.ts";

export async function seedConnections({ attendee, dancers, runningEvent }: SeedContext): Promise<void> {
  const { maria, javier, camille, theo, jonas, annika, giulia, alvaro } = dancers;
  const connectionsPath = `/events/${runningEvent.id}/connections`;

  for (const dancer of [maria, javier, camille]) await connectUsers(runningEvent.id, attendee, dancer);
  await connectUsers(runningEvent.id, camille, theo);
  await connectUsers(runningEvent.id, jonas, annika);

  await requireData(giulia.post(connectionsPath, { toUserId: attendee.id }));
  await requireData(attendee.post(connectionsPath, { toUserId: jonas.id }));
  await requireData(alvaro.patch("/me", { listed: false }));
}
