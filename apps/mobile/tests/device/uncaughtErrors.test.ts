import { buildErrorReport } from "../../src/api/appErrors/buildErrorReport";
import { uncaughtErrors } from "../../src/device/native/uncaughtErrors";

describe("buildErrorReport", () => {
  test("keeps the frames of a Hermes stack without its message and paths", () => {
    const stack = [
      "TypeError: no booking for ana@example.com",
      "    at onPress (address at /var/containers/Bundle/Application/8F3C/Rueda.app/main.jsbundle:1:2048)",
      "    at apply (native)",
      "    at anonymous (address at index.android.bundle:1:77)"
    ].join("\n");

    const report = buildErrorReport({ name: "TypeError", stack }, "fatal");

    expect(report).toMatchObject({
      errorType: "TypeError",
      stackFrames: ["onPress@1:2048", "anonymous@1:77"]
    });
  });

  test.each([
    [{ code: "TIMEOUT", name: "Error" }, "TIMEOUT"],
    [{ name: "Ana García" }, "Unknown"],
    ["ana@example.com", "Unknown"],
    [null, "Unknown"]
  ])("reports the thrown value %j as errorType %s", (error, expectedType) => {
    expect(buildErrorReport(error, "rejection").errorType).toBe(expectedType);
  });
});

describe("subscribeToErrors", () => {
  const error = new Error("failure");
  const defaultHandler = jest.fn();

  beforeEach(() => {
    defaultHandler.mockClear();
    globalThis.ErrorUtils = { getGlobalHandler: () => defaultHandler, setGlobalHandler: jest.fn() };
    globalThis.HermesInternal = { enablePromiseRejectionTracker: jest.fn() };
  });
  afterEach(() => jest.useRealTimers());

  const throwFatalError = () => ErrorUtils.setGlobalHandler.mock.lastCall[0](error, true);

  test("passes a fatal error to the default handler after the listener", async () => {
    const calls = [];
    defaultHandler.mockImplementation(() => calls.push("default handler"));
    uncaughtErrors.subscribeToErrors(async (_error, kind) => void calls.push(await kind));

    await throwFatalError();

    expect(calls).toEqual(["fatal", "default handler"]);
  });

  test("calls the default handler when the listener never settles", async () => {
    jest.useFakeTimers();
    uncaughtErrors.subscribeToErrors(() => new Promise(() => {}));

    await Promise.all([throwFatalError(), jest.advanceTimersByTimeAsync(1_000)]);

    expect(defaultHandler).toHaveBeenCalledWith(error, true);
  });

  test("reports an unhandled rejection", () => {
    const consoleSpy = jest.spyOn(console, "error").mockImplementation();
    const listener = jest.fn();
    uncaughtErrors.subscribeToErrors(listener);

    HermesInternal.enablePromiseRejectionTracker.mock.lastCall[0].onUnhandled(1, error);
    consoleSpy.mockRestore();

    expect(listener).toHaveBeenCalledWith(error, "rejection");
  });
});
