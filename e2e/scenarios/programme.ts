import type { UserClient } from "@rueda/dev-api/client/UserClient";
import type { Page } from "playwright-core";

import type { Scenario } from "../screenshots/Scenario.ts";
import { chooseCsvFile } from "../support/chooseCsvFile.ts";
import { pressButton } from "../support/pageSteps.ts";
import { getRunningEvent } from "../support/seededEvents.ts";

async function getEditorPath(client: UserClient) {
  return `/manage/events/${(await getRunningEvent(client)).id}/programme`;
}

const hub = {
  role: "attendee",
  path: async (client: UserClient) => `/events/${(await getRunningEvent(client)).id}/hub/programme`
} as const;
const editor = { role: "staff", path: getEditorPath } as const;
const importer = {
  role: "staff",
  path: async (client: UserClient) => `${await getEditorPath(client)}-import`
} as const;

/** Uses tomorrow's sessions, because today's collapse once they end. An existing favourite is kept. */
async function addFavourites(page: Page) {
  await page.getByRole("tab", { name: /\d/ }).nth(2).click();
  for (const title of ["Leading and following", "Rueda with two circles"]) {
    const button = page.getByRole("button", { name: `Favourite: ${title}` });
    if ((await button.getAttribute("aria-selected")) !== "true") await button.click();
  }
  await pressButton(page, "Favourites");
}

async function chooseFile(
  page: Page,
  rows: string[],
  header = "Título;Fecha;Inicio;Fin;Sala;Profesor;Nivel"
) {
  await chooseCsvFile(page, "Choose a file", "Programa.csv", [header, ...rows]);
}

function chooseFileWithUnknownHeader(page: Page) {
  return chooseFile(page, ["Mambo;03/04/2027;18:30;19:30;Terraza"], "Taller;Fecha;Inicio;Hora final;Dónde");
}

export const scenarios: Scenario[] = [
  { name: "hub", ...hub },
  {
    name: "standalone",
    ...hub,
    path: async (client) => `/events/${(await getRunningEvent(client)).id}/programme`,
    steps: (page) => page.getByRole("tab", { name: /\d/ }).nth(1).click()
  },
  { name: "favourites", ...hub, steps: addFavourites },
  { name: "no-favourites", ...hub, steps: (page) => pressButton(page, "Favourites") },
  {
    name: "calendar",
    ...hub,
    async steps(page) {
      await addFavourites(page);
      await pressButton(page, "Add to calendar");
    }
  },
  { name: "editor", ...editor },
  { name: "new-session", ...editor, steps: (page) => pressButton(page, "Add session") },
  {
    name: "edit-session",
    ...editor,
    async steps(page) {
      await page.getByRole("tab").first().click();
      await pressButton(page, /Casino fundamentals/);
    }
  },
  { name: "import", ...importer },
  {
    name: "import-preview",
    ...importer,
    viewportHeight: 1600,
    async steps(page, client) {
      const { startDate } = await getRunningEvent(client);
      await chooseFile(page, [
        `Dinner;${startDate};21.00;22.30;Restaurant;;`,
        `Timba musicality;${startDate};18.30;19.30;Sala Trinidad;Osmel Prado;Intermediate`,
        `Conga for dancers;${startDate};17.00;17.45;Terraza;Lázaro Soto;Beginner`
      ]);
      await page.getByRole("radio", { name: /Replace the programme/ }).click();
    }
  },
  {
    name: "import-warnings",
    ...importer,
    viewportHeight: 1900,
    async steps(page, client) {
      const { startDate } = await getRunningEvent(client);
      const rows = [
        `${startDate};19:30 - 18:30;Mambo;Terraza;Bring water`,
        ";00:30 - 05:00;Late social;Terraza;"
      ];
      await chooseFile(page, rows, "Día;Horario;Taller;Sala;Notas");
    }
  },
  { name: "import-missing-column", ...importer, steps: chooseFileWithUnknownHeader },
  {
    name: "import-column",
    ...importer,
    async steps(page) {
      await chooseFileWithUnknownHeader(page);
      await pressButton(page, /^Dónde/);
    }
  },
  {
    name: "import-errors",
    ...importer,
    steps: (page) =>
      chooseFile(page, ["Rumba;04/13/2027;18.30;19.30;Terraza;;", "Son;13/04/2027;18.5;19.30;;;"])
  }
];
