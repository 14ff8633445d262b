import type { OrganiserSettings } from "@rueda/shared/schemas/organiser";

import { prepareQuery, type Executor, type Transaction } from "../../../database/connection.ts";
import { getSingleRow } from "../../../database/rows.ts";
import { organiserSettings } from "./tables.ts";

const initialSettings: OrganiserSettings = {
  accountHolder: null,
  iban: null,
  bizumPhone: null,
  address: null,
  vatPercent: null,
  version: 1
};

const selectSettings = prepareQuery("select_organiser_settings", (executor) =>
  executor.select().from(organiserSettings)
);

export async function getOrganiserSettings(executor: Executor): Promise<OrganiserSettings> {
  const [settings = initialSettings] = await selectSettings(executor).execute();
  return settings;
}

export async function lockOrganiserSettings(transaction: Transaction): Promise<OrganiserSettings> {
  await transaction.insert(organiserSettings).values(initialSettings).onConflictDoNothing();
  return getSingleRow(await transaction.select().from(organiserSettings).for("no key update"));
}

export async function saveOrganiserSettings(
  transaction: Transaction,
  settings: OrganiserSettings
): Promise<void> {
  await transaction.update(organiserSettings).set(settings);
}
