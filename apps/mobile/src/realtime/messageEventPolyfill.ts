class MessageEventPolyfill extends Event {
  readonly data: unknown;

  constructor(type: string, init: { data?: unknown } = {}) {
    super(type);
    this.data = init.data;
  }
}

// partysocket constructs a MessageEvent for each incoming frame, and React Native has no such global.
if (typeof MessageEvent === "undefined") Object.assign(globalThis, { MessageEvent: MessageEventPolyfill });
