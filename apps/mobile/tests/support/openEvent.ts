import { renderApp } from "./renderApp";
import { fixtures } from "./testApi";

export async function openEvent(eventFixture, subpath = "") {
  const attendee = await fixtures.createUser();
  const app = await renderApp({ user: attendee, path: `/events/${eventFixture.event.id}${subpath}` });
  return { ...eventFixture, ...app, attendee };
}
