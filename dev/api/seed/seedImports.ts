import { addDaysToDate, getLocalDate } from "@rueda/shared/rules/eventTime";
import type { ImportedBooking } from "@rueda/shared/schemas/bookingImport";
import { subDays } from "date-fns/subDays";

import { requireData } from "../client/ApiClient.ts";
import type { SeedContext } from "./seedContext.ts";

const spreadsheetLines = [
  "Nombre;Móvil;Ciudad;Habitación;Comparte con;Precio;Pagado;Observaciones",
  "Begoña Ibarra;600 70 00 01;Bilbao;Doble;Unai Etxeberria;260;80;",
  "Unai Etxeberria;600 70 00 02;Bilbao;Doble;Begoña Ibarra;260;80;Celíaco",
  "Montse Puig;600 70 00 03;Girona;Individual;;400;150;",
  "Fermín Olaizola;600 70 00 04;Pamplona;Individual;;400;100;"
];

/** Four bookings from a spreadsheet, then a statement with one matched credit and three that wait. */
export async function seedImports({ staff, openEvent, now, clock }: SeedContext): Promise<void> {
  const findOptionId = (type: string) => openEvent.roomOptions.find((option) => option.type === type)?.id;
  const optionMapping = JSON.stringify({
    doble: findOptionId("shared_double"),
    individual: findOptionId("single")
  });

  clock.setTime(subDays(now, 6));
  const rows = await requireData(
    staff.uploadFile<ImportedBooking[]>(
      `/events/${openEvent.id}/bookings/import?${new URLSearchParams({ optionMapping })}`,
      spreadsheetLines.join("\r\n"),
      "reservas.csv"
    )
  );
  const [begona, unai, montse] = await Promise.all(
    rows.map((row) => staff.getBooking(String(row.bookingId)))
  );

  clock.setTime(now);
  const getPastDate = (dayCount: number) => addDaysToDate(getLocalDate(now, openEvent.timeZone), -dayCount);
  const statementLines = [
    "Fecha;Concepto;Importe",
    `${getPastDate(8)};TRANSFERENCIA DE MONTSERRAT PUIG ${montse?.paymentReference};150,00`,
    `${getPastDate(4)};TRANSFERENCIA DE BEGOÑA IBARRA ${begona?.paymentReference} ${unai?.paymentReference};360,00`,
    `${getPastDate(3)};TRANSFERENCIA DE ACADEMIA EL SOLAR SL;120,00`,
    `${getPastDate(2)};BIZUM DE FERMIN O. concepto: salsa Cádiz;90,00`
  ];
  await requireData(staff.uploadFile("/bank-statements", statementLines.join("\r\n"), "movimientos.csv"));
}
