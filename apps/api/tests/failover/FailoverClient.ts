import { randomUUID } from "node:crypto";

import { ApiClient } from "@rueda/dev-api/client/ApiClient";
import { SocketClient } from "@rueda/dev-api/client/SocketClient";
import { errorStatuses } from "@rueda/shared/errors";
import { retry } from "es-toolkit";

const RETRY_OPTIONS = { retries: 200, delay: 50 };

/** Sends each write to the servers in turn, and repeats it with the same `id` until it is acknowledged. */
export class FailoverClient {
  failedAttemptCount = 0;
  #attemptCount = 0;
  #urls;

  constructor(urls) {
    this.#urls = urls;
  }

  post({ accessToken }, path, body) {
    return this.#repeatUntilAcknowledged((url) => new ApiClient(url, accessToken).post(path, body));
  }

  sendMessage({ accessToken }, channel) {
    const messageFrame = { type: "message", id: randomUUID(), channel, text: "Hola" };
    return this.#repeatUntilAcknowledged(async (url) => {
      const socket = await SocketClient.openAnonymous(url);
      socket.sendFrame({ type: "auth", accessToken });
      socket.sendFrame(messageFrame);
      const frame = await Promise.race([
        socket.waitForFrame("message", "error"),
        socket.closeCode.then(() => null)
      ]);
      await socket.close();
      if (!frame) throw new Error("the socket closed before the acknowledgement");
      return frame.type === "error" ? { error: frame } : { data: frame.message };
    });
  }

  /** A network error or a 5xx is retried. A 4xx is a fault, because every write is valid. */
  async #repeatUntilAcknowledged(sendAttempt) {
    const { data, error } = await retry(async () => {
      try {
        const response = await sendAttempt(this.#urls[this.#attemptCount++ % this.#urls.length]);
        if (errorStatuses[response.error?.code] >= 500) throw new Error(response.error.code);
        return response;
      } catch (attemptError) {
        this.failedAttemptCount += 1;
        throw attemptError;
      }
    }, RETRY_OPTIONS);
    if (error) throw new Error(`a valid write was refused with ${error.code}: ${error.message}`);
    return data;
  }
}
