import type { UserClient } from "@rueda/dev-api/client/UserClient";
import type { Page } from "playwright-core";

import type { Scenario } from "../screenshots/Scenario.ts";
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

async function addFavourites(page: Page) {
  await page.getByRole("tab", { name: /\d/ }).nth(1).click();
  for (const title of ["First rueda calls", "Son a contratiempo"])
    await pressButton(page, `Favourite: ${title}`);
  await pressButton(page, "Favourites");
}

async function chooseFile(page: Page, rows: string[]) {
  const buffer = Buffer.from(["Título;Fecha;Inicio;Fin;Sala;Profesor;Nivel", ...rows].join("\r\n"));
  const [fileChooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    pressButton(page, "Choose a file")
  ]);
  await fileChooser.setFiles({ name: "Programa.csv", mimeType: "text/csv", buffer });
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
    async steps(page, client) {
      const { startDate } = await getRunningEvent(client);
      await chooseFile(page, [
        `Dinner;${startDate};21.00;22.30;Restaurant;;`,
        `Timba musicality;${startDate};18.30;19.30;Sala Trinidad;Osmel Prado;Intermediate`,
        `Conga for dancers;${startDate};17.00;17.45;Terraza;Lázaro Soto;Beginner`
      ]);
    }
  },
  {
    name: "import-errors",
    ...importer,
    steps: (page) =>
      chooseFile(page, ["Rumba;04/13/2027;18.30;19.30;Terraza;;", "Son;13/04/2027;18.5;19.30;;;"])
  }
];
