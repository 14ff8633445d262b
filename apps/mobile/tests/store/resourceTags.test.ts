import { resourceTags } from "@rueda/shared/schemas/changes";
import { difference, intersection, mapValues } from "es-toolkit";
import { readdirSync } from "node:fs";
import { join } from "node:path";

import { baseApi } from "../../src/api/client/baseApi";

const API_DIRECTORY = join(__dirname, "../../src/api");

const exemptQueriesByReason = {
  "the device answers": ["getExactAlarmPermission", "getPushPermission", "registerPushToken"],
  "the result does not change while it is in use": ["translateAnnouncement", "translateMessage"],
  "chat frames update it": ["getChatSummary"],
  "the scanner polls it": ["downloadGuestList"]
};

for (const fileName of readdirSync(API_DIRECTORY).filter((name) => name.endsWith("Api.ts"))) {
  jest.requireActual(join(API_DIRECTORY, fileName));
}

const tagsByQuery = {};
baseApi.enhanceEndpoints({
  endpoints: mapValues(baseApi.endpoints, (_endpoint, name) => (definition) => {
    if (definition.type !== "mutation") tagsByQuery[name] = definition.providesTags ?? [];
  })
});

test("every query provides a tag that the server reports, or is exempt", () => {
  const untaggedQueries = Object.keys(tagsByQuery).filter(
    (name) => intersection(tagsByQuery[name], resourceTags).length === 0
  );

  expect(untaggedQueries.sort()).toEqual(Object.values(exemptQueriesByReason).flat().sort());
});

test("every tag that the server reports is provided by a query", () => {
  expect(difference(resourceTags, Object.values(tagsByQuery).flat())).toEqual([]);
});
