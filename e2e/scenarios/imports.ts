import { requireData } from "@rueda/dev-api/client/ApiClient";
import type { UserClient } from "@rueda/dev-api/client/UserClient";
import { formatPaymentReference } from "@rueda/shared/rules/paymentReference";
import type { Event } from "@rueda/shared/schemas/events";

import type { Scenario } from "../screenshots/Scenario.ts";
import { chooseCsvFile } from "../support/chooseCsvFile.ts";
import { pressButton } from "../support/pageSteps.ts";

const bookingImport = {
  role: "staff",
  async path(client: UserClient) {
    const events = await requireData(client.get<Event[]>("/events"));
    return `/manage/events/${events.find(({ name }) => name === "Cádiz Salsa Weekend")?.id}/booking-import`;
  }
} as const;

const statements = { role: "staff", path: "/manage/bank-statements" } as const;

const bookingLines = [
  "Nombre;Móvil;Habitación;Comparte con;Precio;Pagado;Profe",
  "Begoña Ibarra;600700001;Doble;Unai Etxeberria;260;80;",
  "Montse Puig;600700099;Individual;;400;;",
  "Aitana Roig;600700005;Doble;Nil Ferrer;260;60,50;Yoel",
  "Nil Ferrer;600700006;Doble;Aitana;260;260;Yoel",
  "Léa Roux;0033600000004;Artista;;0;;"
];

const today = new Date().toISOString().slice(0, 10);
const statementLines = [
  "Fecha;Concepto;Importe",
  `${today};TRANSFERENCIA DE LUCIA ${formatPaymentReference(2)};35,00`,
  `${today};BIZUM DE MONTSE PUIG concepto: hotel;50,00`,
  `${today};COMISIÓN MANTENIMIENTO;-12,00`,
  `${today};TRANSFERENCIA AYUNTAMIENTO SUBVENCIÓN;1.100,00`
];

export const scenarios: Scenario[] = [
  { name: "bookings", ...bookingImport },
  {
    name: "bookings-preview",
    ...bookingImport,
    viewportHeight: 1900,
    async steps(page) {
      await chooseCsvFile(page, "Choose a file", "Reservas.csv", bookingLines);
      await page.getByText("New bookings").waitFor();
    }
  },
  { name: "credits", ...statements, viewportHeight: 1300 },
  {
    name: "statement-preview",
    ...statements,
    viewportHeight: 1100,
    async steps(page) {
      await chooseCsvFile(page, "Import a statement", "Movimientos.csv", statementLines);
      await page.getByText("New transfers").waitFor();
    }
  },
  {
    name: "split",
    ...statements,
    async steps(page) {
      await page.getByRole("button", { name: "Assign or split" }).first().click();
      await page.getByPlaceholder("Name or booking number").fill("Montse");
      await page
        .getByRole("dialog")
        .getByRole("button", { name: /Montse/ })
        .click();
      await pressButton(page, "Split with another booking");
      await page.getByPlaceholder("Name or booking number").fill("Fermín");
      await page
        .getByRole("dialog")
        .getByRole("button", { name: /Fermín/ })
        .click();
    }
  }
];
