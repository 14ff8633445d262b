import { createFixtures } from "@rueda/api/tests/support/fixtures";
import { connect } from "node:net";
import { createInterface } from "node:readline";

/** The API tests' fixture builders, bound to this file's API before the first test. */
export const fixtures = {} as Awaited<ReturnType<typeof createFixtures>>;

/** A test file can set `databaseKind` to `version1` while it loads. */
export const testApiOptions = { databaseKind: "empty" };

let controlSocket;

beforeAll(async () => {
  controlSocket = connect(Number(process.env.TEST_SERVER_PORT), "127.0.0.1");
  controlSocket.write(`${testApiOptions.databaseKind}\n`);
  const { value: apiUrl } = await createInterface(controlSocket)[Symbol.asyncIterator]().next();
  if (!apiUrl) throw new Error("The test server closed the connection before sending an API URL");
  Object.assign(fixtures, await createFixtures(apiUrl));
});

afterAll(() => void controlSocket.end());
