import { MAX_PAGE_SIZE } from "@rueda/shared/limits";
import type { Message } from "@rueda/shared/schemas/chat";

import type { Database } from "../../../database/connection.ts";
import type { ConnectionRegistry } from "../../../realtime/connectionRegistry.ts";
import { publishSignal } from "../../../realtime/signals.ts";
import { listChannelRevisions } from "../infrastructure/counterRepository.ts";
import { listMessagesAfter } from "../infrastructure/messageViews.ts";
import { channelChangedSignal, type ChannelChange } from "../infrastructure/signals.ts";

/** Delivers each channel's revisions to this process's subscribers, in order and once each. */
export class MessageFeed {
  readonly #database: Database;
  readonly #connections: ConnectionRegistry;
  /** Has an entry for each channel with a subscriber in this process. */
  readonly #deliveredRevisions = new Map<string, number>();

  constructor(database: Database, connections: ConnectionRegistry) {
    this.#database = database;
    this.#connections = connections;
    connections.onChannelEmptied((channel) => this.#deliveredRevisions.delete(channel));
  }

  /** Every change after the returned `revision` is delivered to the channel's current subscribers. */
  async openChannel(channel: string): Promise<{ revision: number }> {
    if (!this.#deliveredRevisions.has(channel)) {
      const [counter] = await listChannelRevisions(this.#database, [channel]);
      if (!this.#deliveredRevisions.has(channel)) this.#markDelivered(channel, counter?.revision ?? 0);
    }
    return { revision: this.#deliveredRevisions.get(channel) ?? 0 };
  }

  async deliverChange({ channel, revision, message }: ChannelChange): Promise<void> {
    const deliveredRevision = this.#deliveredRevisions.get(channel);
    if (deliveredRevision === undefined || revision <= deliveredRevision) return;

    if (message && revision === deliveredRevision + 1) this.#broadcastMessage(message);
    else await this.#deliverStoredChanges(channel, deliveredRevision, revision);
  }

  /** Signals the missed revisions again, which orders them after any access change that precedes them. */
  async signalMissedChanges(): Promise<void> {
    for (const counter of await listChannelRevisions(this.#database, [...this.#deliveredRevisions.keys()])) {
      if (counter.revision === this.#deliveredRevisions.get(counter.channel)) continue;
      await publishSignal(this.#database, channelChangedSignal, counter);
    }
  }

  /** Stops at `lastRevision`: a later revision may follow an access change that is not handled yet. */
  async #deliverStoredChanges(channel: string, after: number, lastRevision: number): Promise<void> {
    const limit = Math.min(lastRevision - after, MAX_PAGE_SIZE);
    const page = await listMessagesAfter(this.#database, channel, { field: "revision", after, limit });
    for (const message of page) {
      if (message.revision <= lastRevision) this.#broadcastMessage(message);
    }

    const pageEnd = page.at(-1)?.revision ?? lastRevision;
    if (pageEnd < lastRevision) await this.#deliverStoredChanges(channel, pageEnd, lastRevision);
    else this.#markDelivered(channel, lastRevision);
  }

  #broadcastMessage(message: Message): void {
    this.#connections.sendToChannel(message.channel, {
      type: message.deletedAt ? "message_deleted" : "message",
      message
    });
    this.#markDelivered(message.channel, message.revision);
  }

  #markDelivered(channel: string, revision: number): void {
    if (this.#connections.byChannel.get(channel).size > 0) this.#deliveredRevisions.set(channel, revision);
  }
}
