import type { Page } from "playwright-core";

import { pressButton } from "./pageSteps.ts";

/** Presses the button that opens the file picker, and picks a file of `lines`. */
export async function chooseCsvFile(page: Page, buttonName: string, name: string, lines: string[]) {
  const [fileChooser] = await Promise.all([page.waitForEvent("filechooser"), pressButton(page, buttonName)]);
  await fileChooser.setFiles({ name, mimeType: "text/csv", buffer: Buffer.from(lines.join("\r\n")) });
}
