import { createEventFixture, requireData, staff } from "../support/harness.ts";

export const CSV_HEADER = "title,date,start,end,room,teacher,level";

/** 18:30 to 19:30 in Madrid. */
export const sonWorkshop = {
  title: "Son básico",
  start: "2027-04-03T16:30:00.000Z",
  end: "2027-04-03T17:30:00.000Z",
  room: "Salón",
  teacher: "Iñaki Muñoz",
  level: "Iniciación"
};
export const SON_WORKSHOP_ROW = "Son básico,03/04/2027,18:30,19:30,Salón,Iñaki Muñoz,Iniciación";

/** A three-day Madrid event, and staff requests for its programme routes. */
export async function createProgrammeFixture(startDate = "2027-04-02") {
  const eventFixture = await createEventFixture({ startDate });
  const programmePath = `/events/${eventFixture.event.id}/programme`;
  const importFile = (content, query = "") =>
    staff.uploadFile(`${programmePath}/import${query}`, content, "programme");

  return {
    eventFixture,
    eventId: eventFixture.event.id,
    programmePath,
    importFile,
    previewFile: (content, query = "") =>
      requireData(staff.uploadFile(`${programmePath}/import-preview${query}`, content, "programme")),
    importRows: (rows, query) => importFile([CSV_HEADER, ...rows].join("\n"), query),
    createSession: (changes = {}) => staff.post(programmePath, { ...sonWorkshop, ...changes }),
    listSessions: () => requireData(staff.get(programmePath))
  };
}
