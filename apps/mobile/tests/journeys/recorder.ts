// Records what the app sends. `benchmarks/journeys` replays the recordings, so a test fails when they differ.
import { waitFor } from "@testing-library/react-native";
import { partition, sortBy } from "es-toolkit";
import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { baseApi } from "../../src/api/client/baseApi";
import { network } from "../support/network";

const RECORDINGS_DIRECTORY = join(__dirname, "../../../../benchmarks/journeys/recordings");

/** Call before `renderApp`. */
export function startRecorder() {
  const requests = [];
  const sentFrames = [];
  let pendingCount = 0;

  const { fetch: originalFetch } = globalThis;
  jest.spyOn(globalThis, "fetch").mockImplementation(async (url, init) => {
    if (!url.startsWith(network.getUrl())) return originalFetch(url, init);
    const path = url.slice(network.getUrl().length).replace(/(changes\?cursor=).*/, "$1:changeCursor");
    requests.push({ method: init.method, path, body: init.body && JSON.parse(init.body) });
    pendingCount++;
    try {
      const response = await originalFetch(url, init);
      await response.clone().arrayBuffer();
      return response;
    } finally {
      pendingCount--;
    }
  });

  const { send: originalSend } = WebSocket.prototype;
  const socketsWithChanges = new WeakSet();
  const replyTypes = { auth: "ready", subscribe: "subscribed", read_changes: "changes" };
  jest.spyOn(WebSocket.prototype, "send").mockImplementation(function (text) {
    const frame = JSON.parse(text);
    if (frame.type === "read_changes") {
      if (recorder.isSignalIgnored && socketsWithChanges.has(this)) return;
      socketsWithChanges.add(this);
    }
    sentFrames.push(frame);
    if (frame.type in replyTypes) {
      pendingCount++;
      this.addEventListener("message", function handleReply({ data }) {
        const reply = JSON.parse(data);
        if (reply.type !== replyTypes[frame.type] || reply.channel !== frame.channel) return;
        pendingCount--;
        this.removeEventListener("message", handleReply);
      });
    }
    originalSend.call(this, text);
  });

  /** Resolves when two consecutive checks find nothing running and nothing newly sent. */
  async function waitUntilSettled(store) {
    let settledCount;
    await waitFor(() => {
      const previousCount = settledCount;
      settledCount = undefined;
      expect(network.isSocketReady()).toBe(store.getState().auth.status === "signedIn");
      expect([pendingCount, store.dispatch(baseApi.util.getRunningQueriesThunk())]).toEqual([0, []]);
      settledCount = requests.length + sentFrames.length;
      expect(settledCount).toBe(previousCount);
    });
  }

  const recorder = {
    /** A signal races the response to the app's own write, so a journey with writes ignores signals. */
    isSignalIgnored: false,

    /** What the app has sent since the previous step: its writes in order, and its concurrent reads sorted. */
    async finishStep(store) {
      await waitUntilSettled(store);
      const [reads, writes] = partition(requests.splice(0), (request) => request.method === "GET");
      const frames = sentFrames.splice(0);
      return {
        writes,
        reads: sortBy(reads, ["path"]).map((request) => request.path),
        channels: frames.flatMap((frame) => (frame.type === "subscribe" ? frame.channel : [])).sort()
      };
    }
  };
  return recorder;
}

export function countStepRequests(...steps) {
  return steps.flatMap((step) => [...step.writes, ...step.reads]).length;
}

/** Replaces each of `values` by `:<its name>`. `UPDATE_RECORDINGS=1` stores the result. */
export function expectRecording(name, steps, values) {
  const json = Object.entries(values).reduce(
    (text, [valueName, value]) => text.replaceAll(value, `:${valueName}`),
    JSON.stringify(steps, null, 2)
  );
  const filePath = join(RECORDINGS_DIRECTORY, `${name}.json`);
  if (process.env.UPDATE_RECORDINGS) writeFileSync(filePath, json);

  expect(JSON.parse(json)).toEqual(JSON.parse(readFileSync(filePath, "utf8")));
}

afterEach(() => {
  globalThis.fetch.mockRestore?.();
  WebSocket.prototype.send.mockRestore?.();
});
