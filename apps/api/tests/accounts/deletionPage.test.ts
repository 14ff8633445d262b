import assert from "node:assert/strict";
import { hash } from "node:crypto";
import { test } from "node:test";

import { TEST_PASSWORD } from "@rueda/dev-api/testLogins";

import { api, createUser, staff } from "../support/harness.ts";

const pageUrl = `${api.url}/delete-account`;

async function submitForm(fields) {
  const body = new URLSearchParams({ password: TEST_PASSWORD, isConfirmed: "on", ...fields });
  const response = await fetch(pageUrl, { method: "POST", body });
  return { status: response.status, html: await response.text() };
}

for (const [acceptLanguage, expectedTitle] of [
  ["es-ES,es;q=0.9,en;q=0.8", "Elimina tu cuenta"],
  ["nl, en;q=0.5, DE-at; q=0.8", "Lösche dein Konto"],
  ["fr,it", "Supprime ton compte"],
  ["fr;q=0,it;q=0.1", "Elimina il tuo account"],
  ["pt-BR", "Elimina a tua conta"],
  ["ja,;q=x", "Delete your account"]
]) {
  test(`shows "${expectedTitle}" for Accept-Language ${acceptLanguage}`, async () => {
    const response = await fetch(pageUrl, { headers: { "accept-language": acceptLanguage } });

    assert.equal(/<h1>(.*)<\/h1>/.exec(await response.text())[1], expectedTitle);
  });
}

test("prefers the lang parameter to the header", async () => {
  const response = await fetch(`${pageUrl}?lang=it`, { headers: { "accept-language": "de" } });

  assert.match(await response.text(), /<html lang="it">/);
});

test("states how long the copy of a reported message is kept", async () => {
  const response = await fetch(`${pageUrl}?lang=en`);

  assert.match(await response.text(), /reported.* 30 days at most/);
});

test("allows its own stylesheet and no script", async () => {
  const response = await fetch(pageUrl);
  const [, stylesheet] = /<style>(.*)<\/style>/s.exec(await response.text());

  const directives = response.headers.get("content-security-policy").split("; ");

  assert.deepEqual(
    directives.filter((directive) => /^(default|style|script)-src/.test(directive)),
    ["default-src 'none'", `style-src 'sha256-${hash("sha256", stylesheet, "base64")}'`]
  );
});

test("deletes the account", async () => {
  const user = await createUser();

  const { html } = await submitForm({ email: user.user.email });

  assert.match(html, /Your account was deleted/);
  assert.equal((await user.get("/me")).status, 401);
});

for (const [fields, expectedText] of [
  [{ password: "wrong" }, /The e-mail or password is incorrect/],
  [{ isConfirmed: "" }, /tick the box/]
]) {
  test(`explains a wrong ${Object.keys(fields)} and keeps the account`, async () => {
    const user = await createUser();

    const { html } = await submitForm({ email: user.user.email, ...fields });

    assert.match(html, expectedText);
    assert.equal((await user.get("/me")).status, 200);
  });
}

test("refuses to delete the last staff account", async () => {
  assert.match((await submitForm({ email: staff.user.email })).html, /only staff account/);
});

test("returns the typed address as escaped text", async () => {
  const { html } = await submitForm({ email: '"><b>ana' });

  assert.match(html, /value="&quot;&gt;&lt;b&gt;ana"/);
});

test("answers a request without a body with 400", async () => {
  assert.equal((await fetch(pageUrl, { method: "POST" })).status, 400);
});
