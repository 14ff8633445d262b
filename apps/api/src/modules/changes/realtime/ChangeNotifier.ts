import type { Dependencies } from "../../../dependencies.ts";
import type { Connection } from "../../../realtime/connection.ts";
import { hasLocalDateChanged } from "../application/hasLocalDateChanged.ts";
import type { ChangeCursor } from "../domain/changeCursor.ts";
import { getAccountAudiences, listEventAudienceUserIds } from "../infrastructure/audienceRepository.ts";
import { loadChangedAudiences } from "../infrastructure/changeRepository.ts";

const POLL_INTERVAL_MS = 100;

/** Spreads the refetches of an event-wide change: 2,000 phones are notified over 10 seconds. */
export const MAX_NOTIFICATIONS_PER_POLL = 20;

/** Tells sockets that they have changes to read. It polls the log, because NOTIFY would serialise commits. */
export class ChangeNotifier {
  readonly #dependencies: Dependencies;
  readonly #upToDateConnections = new Set<Connection>();
  /** In the order in which they will be notified. */
  readonly #outdatedConnections = new Set<Connection>();
  #cursor: ChangeCursor | undefined;
  #timer: NodeJS.Timeout | undefined;
  #pendingPoll: Promise<void> | undefined;

  constructor(dependencies: Dependencies) {
    this.#dependencies = dependencies;
  }

  /** `connection` gets one `changes_available` frame after its user's next change, however many follow. */
  watchConnection(connection: Connection): void {
    this.#outdatedConnections.delete(connection);
    this.#upToDateConnections.add(connection);
  }

  start(): void {
    this.#timer = setInterval(() => {
      this.#pendingPoll ??= this.pollChanges()
        .catch((error) => this.#dependencies.logger.warn({ err: error }, "polling the change log failed"))
        .finally(() => (this.#pendingPoll = undefined));
    }, POLL_INTERVAL_MS);
  }

  async stop(): Promise<void> {
    clearInterval(this.#timer);
    await this.#pendingPoll;
  }

  async pollChanges(): Promise<void> {
    if (this.#upToDateConnections.size > 0) await this.#findOutdatedConnections();
    for (const connection of [...this.#outdatedConnections].slice(0, MAX_NOTIFICATIONS_PER_POLL)) {
      this.#outdatedConnections.delete(connection);
      connection.sendFrame({ type: "changes_available" });
    }
  }

  async #findOutdatedConnections(): Promise<void> {
    const changedAudiences = await this.#readChangedAudiences();
    for (const connection of this.#upToDateConnections) {
      const user = connection.identity?.user;
      if (!user || !connection.isOpen) {
        this.#upToDateConnections.delete(connection);
      } else if (
        changedAudiences.size > 0 &&
        getAccountAudiences(user).some((name) => changedAudiences.has(name))
      ) {
        this.#upToDateConnections.delete(connection);
        this.#outdatedConnections.add(connection);
      }
    }
  }

  /** The audiences with a change since the previous call. An event's audiences are expanded to their users. */
  async #readChangedAudiences(): Promise<Set<string>> {
    const { database, clock } = this.#dependencies;
    const now = clock.now();
    const previous = this.#cursor;
    const { audiences, ...snapshot } = await loadChangedAudiences(database, previous);
    const isEveryoneAffected =
      previous?.installationId !== snapshot.installationId ||
      (await hasLocalDateChanged(database, previous.issuedAtMs, now));
    const userIds = audiences.length > 0 ? await listEventAudienceUserIds(database, audiences) : [];

    this.#cursor = { ...snapshot, issuedAtMs: now.getTime() };
    return new Set(
      isEveryoneAffected ? ["everyone"] : [...audiences, ...userIds.map((userId) => `user:${userId}`)]
    );
  }
}
