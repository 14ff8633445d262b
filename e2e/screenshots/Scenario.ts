import type { UserClient } from "@rueda/dev-api/client/UserClient";
import type { testLogins } from "@rueda/dev-api/testLogins";
import type { Page } from "playwright-core";

export type Role = keyof typeof testLogins;

/** One screen state. `client` calls the API as `role`, or as staff when the app is signed out. */
export interface Scenario {
  name: string;
  /** The test login. Without it, the app is signed out. */
  role?: Role;
  path: string | ((client: UserClient) => Promise<string>);
  /** Runs once, in English and in the light theme. */
  steps?: (page: Page, client: UserClient) => Promise<unknown>;
  /** A taller viewport shows the whole of a scrolling screen. */
  viewportHeight?: number;
}
