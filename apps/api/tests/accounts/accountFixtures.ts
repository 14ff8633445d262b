import { TEST_PASSWORD } from "@rueda/dev-api/testLogins";
import sharp from "sharp";

import { api, database, fakes, requireData } from "../support/harness.ts";

/** A signed-out client whose requests come from `remoteAddress`. */
export function createClientAt(remoteAddress) {
  async function post(url, payload) {
    const response = await api.app.inject({ method: "POST", url, payload, remoteAddress });
    return { status: response.statusCode, ...response.json() };
  }
  return {
    signIn: (fields) => post("/auth/login", { password: TEST_PASSWORD, ...fields }),
    requestCode: (fields) => post("/auth/password-reset/request", fields),
    submitCode: (fields) =>
      post("/auth/password-reset/confirmation", { password: "a new password", ...fields })
  };
}

export function getLatestCode(email) {
  return /\d{6}/.exec(fakes.mailer.emails.findLast(({ to }) => to === email).text)[0];
}

export async function addProfilePhoto(user) {
  const photo = await sharp({ create: { width: 8, height: 8, channels: 3, background: "red" } })
    .jpeg()
    .toBuffer();
  const { photoUrl } = await requireData(user.uploadFile("/photos", photo, "photo.jpg"));
  await requireData(user.patch("/me", { photoUrl }));
  return photoUrl;
}

export function deleteAccount(user) {
  return requireData(user.delete("/me", { password: TEST_PASSWORD }));
}

export async function listTablesContaining(text) {
  const { rows } = await database.$client.query(
    "select tablename from pg_tables where schemaname = 'public'"
  );
  const tableNames = [];
  for (const { tablename } of rows) {
    const { rowCount } = await database.$client.query(
      `select from ${tablename} as r where r::text ilike $1`,
      [`%${text}%`]
    );
    if (rowCount > 0) tableNames.push(tablename);
  }
  return tableNames;
}
