import { addDaysToDate } from "@rueda/shared/rules/eventTime";

import { requireData } from "../client/ApiClient.ts";
import type { SeedContext } from "./seedContext.ts";

/** One list per calendar day, of `start;end;title;room;teacher;level`. */
const rowsByDay = [
  [
    "16:00;19:00;Check-in and wristbands;Reception;;",
    "18:00;19:00;Casino fundamentals;Sala Habana;Yanet Fuentes;Beginner",
    "18:00;19:00;Timba musicality;Sala Santiago;Osmel Prado;Intermediate",
    "19:15;20:15;Welcome rueda;Terraza;Yanet Fuentes & Osmel Prado;",
    "21:00;22:30;Dinner;Restaurant;;",
    "23:00;04:00;White party;Gran Salón;DJ Candela;"
  ],
  [
    "04:00;06:00;After hours: son and bolero;Sala Trinidad;DJ Melao;",
    "08:30;10:30;Breakfast;Restaurant;;",
    "11:00;12:00;First rueda calls;Sala Habana;Yanet Fuentes;Beginner",
    "11:00;12:00;Son a contratiempo;Sala Santiago;Dayron & Carla;Intermediate",
    "11:00;12:00;Casino knots;Sala Trinidad;Osmel Prado;Advanced",
    "12:15;13:15;Body movement;Sala Habana;Mayelín Ortega;Beginner",
    "12:15;13:15;Rumba guaguancó;Sala Santiago;Osmel Prado;Intermediate",
    "12:15;13:15;Afro-Cuban: Yemayá;Sala Trinidad;Yanet Fuentes;Advanced",
    "14:00;16:00;Pool party;Pool;DJ Melao;",
    "16:30;17:30;Cha-cha-chá;Sala Habana;Dayron & Carla;Beginner",
    "16:30;17:30;Styling for timba;Sala Santiago;Mayelín Ortega;Intermediate",
    "17:45;19:00;Giant beach rueda;Levante beach;All teachers;",
    "20:30;22:00;Dinner;Restaurant;;",
    "22:30;23:30;Shows;Gran Salón;;",
    "23:30;06:00;Gala social;Gran Salón;DJ Candela;"
  ],
  [
    "01:30;02:45;Live: Son del Puerto;Terraza;;",
    "09:00;11:00;Breakfast;Restaurant;;",
    "11:30;12:30;Stretch and recover;Terraza;Mayelín Ortega;",
    "12:45;13:45;Leading and following;Sala Habana;Dayron & Carla;Beginner",
    "12:45;13:45;Rueda with two circles;Sala Santiago;Yanet Fuentes;Intermediate",
    "12:45;13:45;Rumba columbia;Sala Trinidad;Osmel Prado;Advanced",
    "14:15;15:45;Paella lunch;Terraza;;",
    "16:00;20:00;Sunset social;Terraza;DJ Melao;",
    "22:00;01:00;Farewell party;Gran Salón;DJ Candela;"
  ]
];

export async function seedProgramme({ staff, runningEvent }: SeedContext): Promise<void> {
  const rows = rowsByDay.flatMap((dayRows, dayIndex) =>
    dayRows.map((row) => `${addDaysToDate(runningEvent.startDate, dayIndex)};${row}`)
  );
  const csv = ["date;start;end;title;room;teacher;level", ...rows].join("\n");
  await requireData(staff.uploadFile(`/events/${runningEvent.id}/programme/import`, csv, "programme.csv"));
}
