import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";
import { parseEnv } from "node:util";

import { devSettings } from "@rueda/dev-api/startDevApi";

import { loadConfig } from "../../src/config.ts";
import { adapterVariableSchemas, serverVariablesSchema } from "../../src/environmentSchema.ts";
import { requiredEnvironment } from "../support/productionProcess.ts";

const environment = { ...requiredEnvironment, DATABASE_URL: "postgres://rueda@database.test/rueda" };
const exampleText = readFileSync(new URL("../../.env.example", import.meta.url), "utf8");
const exampleEnvironment = parseEnv(exampleText);
const variableNames = [serverVariablesSchema, ...Object.values(adapterVariableSchemas)].flatMap(({ shape }) =>
  Object.keys(shape)
);

for (const name of Object.keys(environment)) {
  test(`requires ${name}`, () => {
    assert.throws(() => loadConfig({ ...environment, [name]: undefined }), {
      message: `${name}: is required`
    });
  });
}

for (const [name, value] of [
  ["TOKEN_SECRET", "0f3a9c71be"],
  ["TOKEN_SECRET", "a".repeat(64)],
  ["TOKEN_SECRET", "change-me-to-a-long-random-string-0123456789"],
  ["TOKEN_SECRET", devSettings.tokenSecret],
  ["HYPERSWITCH_WEBHOOK_SECRET", "0f3a9c71be"],
  ["PUBLIC_URL", "http://api.rueda.test"],
  ["DATABASE_URL", "database.test:5432"],
  ["SMTP_URL", "mail.rueda.test"],
  ["PORT", "70000"],
  ["IOS_APP_ID", "es.sabordelsur.rueda"],
  ["ANDROID_CERTIFICATE_FINGERPRINTS", "AB:CD:EF"],
  ["TRUSTED_PROXIES", "true"],
  ["TRUSTED_PROXIES", "0.0.0.0/0"],
  ["ACCOUNT_REQUESTS_PER_MINUTE", "many"]
]) {
  test(`refuses ${name}=${value} by name, without quoting the value`, () => {
    assert.throws(
      () => loadConfig({ ...environment, [name]: value }),
      ({ message }) => message.includes(`${name}: `) && !message.includes(value)
    );
  });
}

for (const [presentName, value, missingName] of [
  ["HYPERSWITCH_URL", "https://pay.rueda.test", "HYPERSWITCH_WEBHOOK_SECRET"],
  ["GORUSH_URL", "http://push.rueda.test", "GORUSH_IOS_BUNDLE_ID"],
  ["ANDROID_APP_ID", "app.rueda.mobile", "ANDROID_CERTIFICATE_FINGERPRINTS"],
  ["SMTP_FROM", "hola@rueda.test", "SMTP_URL"],
  ["LIBRETRANSLATE_API_KEY", "0f3a9c71be", "LIBRETRANSLATE_URL"]
]) {
  test(`requires ${missingName} once ${presentName} is set`, () => {
    assert.throws(
      () => loadConfig({ ...environment, [presentName]: value }),
      new RegExp(`${missingName}: is required`)
    );
  });
}

test("treats an empty variable as unset", () => {
  const emptyEnvironment = Object.fromEntries(variableNames.map((name) => [name, ""]));

  assert.deepEqual(loadConfig({ ...emptyEnvironment, ...environment }), loadConfig(environment));
});

test("removes the trailing slash of a base URL", () => {
  const { settings } = loadConfig({ ...environment, PUBLIC_URL: "https://api.rueda.test/" });

  assert.equal(settings.publicUrl, "https://api.rueda.test");
});

test("splits TRUSTED_PROXIES at commas", () => {
  const { settings } = loadConfig({ ...environment, TRUSTED_PROXIES: "::1, 172.16.0.0/12" });

  assert.deepEqual(settings.trustedProxies, ["::1", "172.16.0.0/12"]);
});

test("trusts a proxy on loopback by default", () => {
  assert.deepEqual(loadConfig(environment).settings.trustedProxies, ["127.0.0.0/8", "::1"]);
});

test(".env.example quotes every value, so that a # does not cut it", () => {
  assert.equal(exampleText.match(/^\w+=(?!".*"$).*/gm), null);
});

test(".env.example lists every variable", () => {
  assert.deepEqual(
    variableNames.filter((name) => !(name in exampleEnvironment)),
    []
  );
});

test(".env.example holds the default values", () => {
  assert.deepEqual(loadConfig({ ...exampleEnvironment, ...environment }), loadConfig(environment));
});

test("refuses an unedited copy of .env.example", () => {
  assert.throws(() => loadConfig(exampleEnvironment), /TOKEN_SECRET: is required/);
});
