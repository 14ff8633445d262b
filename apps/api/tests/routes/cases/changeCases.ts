import { signedInUsers } from "../support/actors.ts";

export const changeCases = {
  "GET /me/changes": { allowed: signedInUsers }
};
