import { isEventChannel } from "@rueda/shared/rules/chatChannels";
import type { Logger } from "pino";

interface BatcherOptions<Item> {
  intervalMs: number;
  logger: Logger;
  flushBatch(channel: string, items: Item[]): void | Promise<void>;
  /** Combines two items of one user. By default the later one is kept. */
  mergeItems?(earlier: Item, later: Item): Item;
}

interface Batch<Item> {
  itemsByUserId: Map<string, Item>;
  timer: NodeJS.Timeout;
  isPreviousFlushPending: boolean;
}

/**
 * Flushes an event chat's items at most once per interval, with one item per user. A slow flush delays the
 * next one, so that flushes cannot accumulate.
 */
export class ChannelBatcher<Item extends { userId: string }> {
  readonly #options: BatcherOptions<Item>;
  readonly #batches = new Map<string, Batch<Item>>();

  constructor(options: BatcherOptions<Item>) {
    this.#options = options;
  }

  /** The items of an admin chat, or of an event chat that was idle, are flushed at once. */
  async addItems(channel: string, items: Item[]): Promise<void> {
    if (!isEventChannel(channel)) return this.#options.flushBatch(channel, items);
    const batch = this.#batches.get(channel);
    if (!batch) return this.#flushAndStartBatch(channel, items);

    for (const item of items) {
      const earlierItem = batch.itemsByUserId.get(item.userId);
      batch.itemsByUserId.set(
        item.userId,
        (earlierItem && this.#options.mergeItems?.(earlierItem, item)) ?? item
      );
    }
  }

  async flushAll(): Promise<void> {
    await Promise.all([...this.#batches].map(([channel, batch]) => this.#endBatch(channel, batch)));
  }

  async #flushAndStartBatch(channel: string, items: Item[]): Promise<void> {
    const batch: Batch<Item> = {
      itemsByUserId: new Map(),
      isPreviousFlushPending: true,
      timer: setInterval(() => {
        if (!batch.isPreviousFlushPending) void this.#endBatch(channel, batch);
      }, this.#options.intervalMs).unref()
    };
    this.#batches.set(channel, batch);
    try {
      await this.#options.flushBatch(channel, items);
    } finally {
      batch.isPreviousFlushPending = false;
    }
  }

  async #endBatch(channel: string, { itemsByUserId, timer }: Batch<Item>): Promise<void> {
    clearInterval(timer);
    this.#batches.delete(channel);
    if (itemsByUserId.size === 0) return;
    try {
      await this.addItems(channel, [...itemsByUserId.values()]);
    } catch (error) {
      this.#options.logger.warn({ err: error, channel }, "batch flush failed");
    }
  }
}
