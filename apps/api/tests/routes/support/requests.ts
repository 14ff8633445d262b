import { stringify } from "node:querystring";

import { mapValues } from "es-toolkit";

import { api } from "../../support/harness.ts";
import { createEventScenario } from "./actors.ts";

/** Creates the case's records, and returns them with a request that is valid for `actorName`. */
export async function prepareRequest({ createScenario = createEventScenario, buildRequest }, actorName) {
  const scenario = await createScenario();
  return { scenario, request: (await buildRequest?.(scenario, scenario[actorName])) ?? {} };
}

function formatUrlValue(value) {
  return typeof value === "string" ? value.toWellFormed() : JSON.stringify(value);
}

function encodePayload({ body, file }) {
  if (file) {
    const payload = new FormData();
    payload.append("file", new Blob([file.content]), file.name);
    return { payload };
  }
  if (body === undefined) return {};
  return { payload: JSON.stringify(body), headers: { "content-type": "application/json" } };
}

/** `request` has any of `params`, `querystring`, `body`, `file` and `headers`. */
export function sendRequest({ accessToken }, route, request) {
  const [method, pattern] = route.split(" ");
  const path = pattern.replace(/:(\w+)/g, (_, name) =>
    encodeURIComponent(formatUrlValue(request.params[name]))
  );
  const { payload, headers } = encodePayload(request);
  return api.app.inject({
    method,
    url: `${path}?${stringify(mapValues(request.querystring ?? {}, formatUrlValue))}`,
    payload,
    headers: {
      ...headers,
      ...request.headers,
      ...(accessToken && { authorization: `Bearer ${accessToken}` })
    }
  });
}

/** Returns a `buildRequest` whose `:id` is the record that `getRecord` selects or creates. */
export function targetRecord(getRecord, buildBody) {
  return async (scenario, client) => ({
    params: { id: (await getRecord(scenario, client)).id },
    body: await buildBody?.(scenario, client)
  });
}

export function targetEvent(buildBody) {
  return targetRecord(({ event }) => event, buildBody);
}

export function targetBooking(buildBody) {
  return targetRecord(({ booking }) => booking, buildBody);
}

export function targetEventUser(actorName, otherParams) {
  return (scenario) => ({
    params: { id: scenario.event.id, userId: scenario[actorName].id, ...otherParams }
  });
}
