import { randomUUID } from "node:crypto";

import { TEST_PASSWORD as password } from "@rueda/dev-api/testLogins";
import { mapValues } from "es-toolkit";
import sharp from "sharp";

import { createUser, fakes, requireData } from "../../support/harness.ts";
import {
  createActors,
  everyone,
  getSharedActors,
  ownerOnly,
  signedInUsers,
  staffOnly
} from "../support/actors.ts";
import { targetRecord } from "../support/requests.ts";

const photo = await sharp({ create: { width: 8, height: 8, channels: 3, background: "red" } })
  .jpeg()
  .toBuffer();

async function createEmail() {
  return (await createUser()).user.email;
}

async function buildRefreshTokenRequest() {
  return { body: { refreshToken: (await createUser()).refreshToken } };
}

async function buildPasswordResetRequest({ anonymous }) {
  const email = await createEmail();
  await requireData(anonymous.post("/auth/password-reset/request", { email }));
  const [code] = /\d{6}/.exec(fakes.mailer.emails.at(-1).text);
  return { body: { email, code, password } };
}

async function uploadPrivatePhoto({ owner }) {
  const { photoUrl } = await requireData(owner.uploadFile("/photos", photo, "photo.jpg"));
  return { id: photoUrl.split("/").at(-1) };
}

const cases = {
  "GET /health": { allowed: everyone },
  "GET /ready": { allowed: everyone },
  "GET /config": { allowed: everyone },

  "POST /auth/register": {
    allowed: everyone,
    buildRequest: () => ({
      body: {
        email: `${randomUUID()}@rueda.test`,
        password,
        name: "Ana",
        phone: "600111222",
        termsAccepted: true
      }
    })
  },
  "POST /auth/login": {
    allowed: everyone,
    buildRequest: async () => ({ body: { email: await createEmail(), password } })
  },
  "POST /auth/refresh": { allowed: everyone, buildRequest: buildRefreshTokenRequest },
  "POST /auth/logout": { allowed: everyone, buildRequest: buildRefreshTokenRequest },
  "POST /auth/password-reset/request": {
    allowed: everyone,
    buildRequest: async () => ({ body: { email: await createEmail() } })
  },
  "POST /auth/password-reset/confirmation": { allowed: everyone, buildRequest: buildPasswordResetRequest },

  "GET /me": { allowed: signedInUsers },
  "GET /me/data-export": { allowed: signedInUsers },
  "PATCH /me": { allowed: signedInUsers, buildRequest: () => ({ body: { city: "Sevilla" } }) },
  "DELETE /me": {
    allowed: signedInUsers,
    createScenario: createActors,
    buildRequest: () => ({ body: { password } })
  },
  "GET /delete-account": { allowed: everyone },
  "POST /delete-account": {
    allowed: everyone,
    buildRequest: async () => ({ body: { email: await createEmail(), password, isConfirmed: "on" } })
  },
  "GET /assets/title.woff2": { allowed: everyone },
  "PUT /me/email": {
    allowed: signedInUsers,
    createScenario: createActors,
    buildRequest: () => ({ body: { email: `${randomUUID()}@rueda.test`, password } })
  },
  "PUT /me/password": {
    allowed: signedInUsers,
    createScenario: createActors,
    buildRequest: () => ({ body: { password, newPassword: password } })
  },
  "PUT /me/push-token": {
    allowed: signedInUsers,
    buildRequest: () => ({ body: { token: randomUUID(), platform: "ios" } })
  },
  "GET /me/notifications": { allowed: signedInUsers },
  "GET /me/notifications/unread-count": { allowed: signedInUsers },
  "POST /me/notifications/read": { allowed: signedInUsers, buildRequest: () => ({ body: {} }) },

  "GET /users": { allowed: staffOnly },
  "GET /users/:id": { allowed: staffOnly, buildRequest: targetRecord(({ owner }) => owner) },
  "PUT /users/:id/role": {
    allowed: staffOnly,
    buildRequest: targetRecord(
      () => createUser(),
      () => ({ role: "collaborator" })
    )
  },

  "POST /photos": {
    allowed: signedInUsers,
    buildRequest: () => ({ file: { name: "photo.jpg", content: photo } })
  },
  "GET /photos/:id": { allowed: ownerOnly, buildRequest: targetRecord(uploadPrivatePhoto) }
};

export const accountCases = mapValues(cases, (routeCase) => ({
  createScenario: getSharedActors,
  ...routeCase
}));
