import { attempt } from "es-toolkit";
import pg from "pg";
import type { Logger } from "pino";

import { defaultDatabaseTimeouts, type DatabaseTimeouts } from "../database/timeouts.ts";
import type { Services } from "../dependencies.ts";
import { NOTIFY_CHANNEL, type Signal } from "./signals.ts";

const RECONNECT_DELAY_MS = 500;

type Task = () => void | Promise<void>;

/** Receives signals on a dedicated LISTEN connection, which it reopens when it drops or goes silent. */
export class SignalListener {
  readonly #databaseUrl: string;
  readonly #logger: Logger;
  readonly #timeouts: DatabaseTimeouts;
  readonly #handlers = new Map<string, (payload: unknown) => void | Promise<void>>();
  readonly #coalescedSignalNames = new Set<string>();
  readonly #waitingSignalTexts = new Set<string>();
  readonly #resyncHandlers: Task[] = [];
  #client: pg.Client | undefined;
  #reconnectTimer: NodeJS.Timeout | undefined;
  #taskQueue = Promise.resolve();
  #isStopped = false;

  constructor({ databaseUrl, databaseTimeouts = defaultDatabaseTimeouts, logger }: Services) {
    this.#timeouts = databaseTimeouts;
    this.#databaseUrl = databaseUrl;
    this.#logger = logger;
  }

  /**
   * Handlers run one at a time, in commit order: a returned promise delays every later signal.
   * With `isCoalesced`, a signal is dropped while an identical one is waiting to be handled.
   */
  onSignal<Payload>(
    signal: Signal<Payload>,
    handler: (payload: Payload) => void | Promise<void>,
    { isCoalesced = false } = {}
  ): void {
    if (isCoalesced) this.#coalescedSignalNames.add(signal.name);
    this.#handlers.set(signal.name, (payload) => handler(signal.payloadSchema.parse(payload)));
  }

  /** `handler` runs when signals may have been missed: after a reconnection or a failed handler. */
  onResync(handler: Task): void {
    this.#resyncHandlers.push(handler);
  }

  async start(): Promise<void> {
    const { connectionMs } = this.#timeouts;
    const client = new pg.Client({
      connectionString: this.#databaseUrl,
      application_name: "rueda-listener",
      connectionTimeoutMillis: connectionMs,
      query_timeout: connectionMs
    });
    this.#client = client;
    client.on("error", (error) => this.#logger.warn({ err: error }, "LISTEN connection lost"));
    const heartbeatTimer = setInterval(
      () => client.query("select").catch((error: Error) => client.connection.stream.destroy(error)),
      connectionMs
    );
    client.once("end", () => {
      clearInterval(heartbeatTimer);
      this.#scheduleReconnect();
    });
    client.on("notification", ({ payload = "" }) => this.#enqueueSignal(payload));
    await client.connect();
    const listenResult = client.query(`listen ${NOTIFY_CHANNEL}`);
    // Enqueued before LISTEN completes, so that the resync precedes the first signal.
    this.#enqueueTask(async () => {
      await listenResult;
      for (const handler of this.#resyncHandlers) await handler();
    });
    await listenResult;
  }

  async stop(): Promise<void> {
    this.#isStopped = true;
    clearTimeout(this.#reconnectTimer);
    await this.#client?.end();
    await this.#taskQueue;
  }

  /** Reports that a signal was not handled. Closing the connection leads to a resync. */
  reportFailure(error: unknown): void {
    this.#logger.warn({ err: error }, "signal handling failed");
    void this.#client?.end();
  }

  #enqueueSignal(signalText: string): void {
    if (this.#waitingSignalTexts.has(signalText)) return;
    const [error, signal] = attempt((): { name: string; payload: unknown } => JSON.parse(signalText));
    if (!signal) return this.reportFailure(error);

    if (this.#coalescedSignalNames.has(signal.name)) this.#waitingSignalTexts.add(signalText);
    this.#enqueueTask(() => {
      this.#waitingSignalTexts.delete(signalText);
      return this.#handlers.get(signal.name)?.(signal.payload);
    });
  }

  #enqueueTask(task: Task): void {
    this.#taskQueue = this.#taskQueue.then(task).catch((error) => this.reportFailure(error));
  }

  #scheduleReconnect(): void {
    if (this.#isStopped) return;
    this.#reconnectTimer = setTimeout(
      () => this.start().catch((error) => this.reportFailure(error)),
      RECONNECT_DELAY_MS
    );
  }
}
