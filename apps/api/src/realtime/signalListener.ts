import pg from "pg";
import type { Logger } from "pino";

import { NOTIFY_CHANNEL, type Signal } from "./signals.ts";

const RECONNECT_DELAY_MS = 500;

type Task = () => void | Promise<void>;

/** Receives signals on a dedicated LISTEN connection, which it reopens when it drops. */
export class SignalListener {
  readonly #databaseUrl: string;
  readonly #logger: Logger;
  readonly #handlers = new Map<string, (payload: unknown) => void | Promise<void>>();
  readonly #resyncHandlers: Task[] = [];
  #client: pg.Client | undefined;
  #reconnectTimer: NodeJS.Timeout | undefined;
  #taskQueue = Promise.resolve();
  #isStopped = false;

  constructor(databaseUrl: string, logger: Logger) {
    this.#databaseUrl = databaseUrl;
    this.#logger = logger;
  }

  /** Handlers run one at a time, in commit order: a returned promise delays every later signal. */
  onSignal<Payload>(signal: Signal<Payload>, handler: (payload: Payload) => void | Promise<void>): void {
    this.#handlers.set(signal.name, (payload) => handler(signal.payloadSchema.parse(payload)));
  }

  /** `handler` runs when signals may have been missed: after a reconnection or a failed handler. */
  onResync(handler: Task): void {
    this.#resyncHandlers.push(handler);
  }

  async start(): Promise<void> {
    const client = new pg.Client({
      connectionString: this.#databaseUrl,
      application_name: "rueda-listener",
      keepAlive: true,
      keepAliveInitialDelayMillis: 10_000
    });
    this.#client = client;
    client.on("error", (error) => this.#logger.warn({ err: error }, "LISTEN connection lost"));
    client.once("end", () => this.#scheduleReconnect());
    client.on("notification", (notification) => {
      this.#enqueueTask(() => {
        const { name, payload } = JSON.parse(notification.payload ?? "");
        return this.#handlers.get(name)?.(payload);
      });
    });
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
