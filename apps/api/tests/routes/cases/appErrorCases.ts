import { everyone } from "../support/actors.ts";

export const appErrorCases = {
  "POST /app-errors": {
    allowed: everyone,
    buildRequest: () => ({
      body: { kind: "fatal", errorType: "TypeError", stackFrames: ["onPress@1:2048"], platform: "ios" }
    })
  }
};
