import { createConfirmedAttendee, createEventFixture, requireData } from "../support/harness.ts";

/** An event with two listed, confirmed attendees, and requests for its attendee routes. */
export async function createAttendeesFixture() {
  const eventFixture = await createEventFixture();
  const eventPath = `/events/${eventFixture.event.id}`;
  const addAttendee = async (profile) => (await createConfirmedAttendee(eventFixture, profile)).attendee;

  return {
    eventFixture,
    eventId: eventFixture.event.id,
    eventPath,
    addAttendee,
    ana: await addAttendee({ name: "Ana García", listed: true }),
    maria: await addAttendee({ name: "María de la Cruz Díaz", city: "Sevilla", listed: true }),
    listNames: async (viewer, query = "") => {
      const attendees = await requireData(
        viewer.get(`${eventPath}/attendees?${new URLSearchParams({ query })}`)
      );
      return attendees.map((attendee) => attendee.name);
    },
    getProfile: (viewer, attendee) => viewer.get(`${eventPath}/attendees/${attendee.id}`),
    sendRequest: (sender, recipient) => sender.post(`${eventPath}/connections`, { toUserId: recipient.id }),
    listConnections: (viewer) => requireData(viewer.get(`${eventPath}/connections`))
  };
}
