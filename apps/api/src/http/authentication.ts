import type { User } from "@rueda/shared/schemas/accounts";
import type { FastifyRequest } from "fastify";

import { AppError } from "../appError.ts";
import type { Dependencies } from "../dependencies.ts";
import { authenticateAccessToken } from "../modules/accounts/index.ts";
import type { App } from "./routing.ts";

declare module "fastify" {
  interface FastifyContextConfig {
    access?: "public" | "optional" | "staff";
  }
  interface FastifyRequest {
    /** Unset on a public route until it calls `app.authenticateRequest`. */
    user: User;
    /** `user`, on a route with `optionalAccess`. Undefined when the request has no token. */
    readonly optionalUser: User | undefined;
    authSessionId: string;
  }
  interface FastifyInstance {
    authenticateRequest(request: FastifyRequest): Promise<User>;
  }
}

export function registerAuthentication(app: App, dependencies: Dependencies): void {
  app.decorateRequest("user");
  app.decorateRequest("optionalUser", {
    getter() {
      return this.user;
    }
  });
  app.decorateRequest("authSessionId", "");

  app.decorate("authenticateRequest", async (request: FastifyRequest) => {
    const accessToken = request.headers.authorization?.replace(/^Bearer /i, "") ?? "";
    const { user, authSessionId } = await authenticateAccessToken(dependencies, accessToken);
    request.user = user;
    request.authSessionId = authSessionId;
    return user;
  });

  app.addHook("onRequest", async (request) => {
    const { access } = request.routeOptions.config;
    if (access === "public" || request.is404 || request.method === "OPTIONS") return;
    // An expired token is still refused, so that the app refreshes it instead of showing the signed-out view.
    if (access === "optional" && request.headers.authorization === undefined) return;

    const user = await app.authenticateRequest(request);
    if (access === "staff" && user.role !== "staff") {
      throw new AppError("FORBIDDEN", `role ${user.role} cannot use a staff route`);
    }
  });
}
