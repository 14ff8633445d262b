import { createInterface } from "node:readline";

import { ConfigError } from "../config.ts";

/** Reads the first line of stdin. On a terminal, it prompts twice and does not echo. */
export async function readPassword(): Promise<string> {
  const { isTTY } = process.stdin;
  const reader = createInterface({ input: process.stdin, terminal: isTTY });
  const lines = reader[Symbol.asyncIterator]();

  async function readLine(prompt: string): Promise<string> {
    if (isTTY) console.error(prompt);
    return (await lines.next()).value ?? "";
  }

  try {
    const password = await readLine("Password:");
    if (isTTY && password !== (await readLine("Repeat the password:"))) {
      throw new ConfigError("password: the two entries differ");
    }
    return password;
  } finally {
    reader.close();
  }
}
