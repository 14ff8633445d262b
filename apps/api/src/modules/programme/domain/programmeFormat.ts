import type { ProgrammeColumn } from "@rueda/shared/schemas/programmeImport";

import { splitLabels, type TableFormat } from "../../tableImport/index.ts";

export const programmeFormat: TableFormat<ProgrammeColumn> = {
  labelsByColumn: {
    title: splitLabels(
      "title, titulo, titre, titel, titolo, session, sesion, activity, actividad, actividades",
      "workshop, workshops, taller, talleres, nombre del taller, class, clase, clases"
    ),
    date: splitLabels("date, fecha, datum, data, day, dia, jour, tag, giorno"),
    start: splitLabels(
      "start, inicio, debut, beginn, inizio, start time, starts, from, desde",
      "hora inicio, hora de inicio, hora inicial, comienzo, hora comienzo, hora de comienzo, empieza"
    ),
    end: splitLabels(
      "end, fin, ende, fine, fim, end time, ends, finish, to, hasta",
      "hora fin, hora de fin, hora final, hora de final, hora de finalizacion, final, termina"
    ),
    period: splitLabels(
      "horario, horarios, horaire, orario, uhrzeit, hora, horas, time, times, schedule",
      "inicio fin, inicio y fin, start end, start and end"
    ),
    room: splitLabels("room, sala, salle, raum, salas, salon, aula, pista, lugar, espacio, location"),
    teacher: splitLabels(
      "teacher, teachers, profesor, profesores, profesora, profesoras, profesorado, profe, profes",
      "professeur, prof, lehrer, leitung, insegnante, professor, instructor, instructors, instructores",
      "artista, artistas, artist, artists, maestro, maestros, imparte, impartido por"
    ),
    level: splitLabels("level, nivel, niveles, niveau, livello, dificultad")
  },

  listMissingColumns(presentColumns) {
    const timeColumns = presentColumns.has("period") ? [] : (["start", "end"] as const);
    return (["title", "date", ...timeColumns, "room"] as const).filter(
      (column) => !presentColumns.has(column)
    );
  }
};
