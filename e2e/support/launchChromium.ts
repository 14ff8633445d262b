import { chromium, type Browser } from "playwright-core";
import which from "which";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

export function launchChromium(): Promise<Browser> {
  const executablePath = EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error(`None of ${EXECUTABLE_NAMES.join(", ")} is on PATH`);
  return chromium.launch({ executablePath });
}
