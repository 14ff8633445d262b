import { buildSessionPeriod, getLocalPeriod } from "@rueda/shared/rules/programme";
import type { Language } from "@rueda/shared/schemas/fields";
import type { SessionFields } from "@rueda/shared/schemas/programme";
import type { Row } from "write-excel-file/node";

import type { ImportEvent } from "../domain/parseSessionRow.ts";

const COLUMN_WIDTHS = [36, 14, 10, 10, 20, 26, 16];

const englishTexts = {
  sheet: "Programme",
  header: ["Title", "Date", "Start", "End", "Room", "Teacher", "Level"],
  example: { title: "Example workshop", room: "Main room", teacher: null, level: "Beginner" }
};

const spanishTexts = {
  sheet: "Programa",
  header: ["Título", "Fecha", "Inicio", "Fin", "Sala", "Profesor", "Nivel"],
  example: { title: "Taller de ejemplo", room: "Sala principal", teacher: null, level: "Iniciación" }
};

function buildRow(session: SessionFields, timeZone: string): Row {
  const { date, startTime, endTime } = getLocalPeriod(session, timeZone);
  const dateCell = { value: new Date(date), format: "dd/mm/yyyy", align: "left" } as const;
  return [session.title, dateCell, startTime, endTime, session.room, session.teacher, session.level];
}

interface TemplateInput {
  sessions: SessionFields[];
  event: ImportEvent;
  language: Language;
}

/** An XLSX file in the import format, with `sessions` or else one example row. */
export async function writeTemplate({ sessions, event, language }: TemplateInput): Promise<Buffer> {
  const { default: writeXlsxFile } = await import("write-excel-file/node");
  const { sheet, header, example } = language === "es" ? spanishTexts : englishTexts;
  const examplePeriod = buildSessionPeriod(
    { date: event.startDate, startTime: "18:30", endTime: "19:30" },
    event.timeZone
  );
  const listedSessions = sessions.length > 0 ? sessions : [{ ...example, ...examplePeriod }];
  const rows: Row[] = [
    header.map((value) => ({ value, fontWeight: "bold" })),
    ...listedSessions.map((session) => buildRow(session, event.timeZone))
  ];
  const columns = COLUMN_WIDTHS.map((width) => ({ width }));
  return writeXlsxFile(rows, { sheet, columns, stickyRowsCount: 1 }).toBuffer();
}
