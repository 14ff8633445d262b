import AsyncStorage from "@react-native-async-storage/async-storage";
import { Mutex, range } from "es-toolkit";

/** Android cannot read an AsyncStorage row above 2 MB. A UTF-16 code unit takes at most 3 bytes in UTF-8. */
const MAX_CHUNK_LENGTH = 500_000;

const writeMutex = new Mutex();

function splitIntoChunks(value: string): string[] {
  const chunks: string[] = [];
  for (let start = 0, end = 0; start < value.length; start = end) {
    end = start + MAX_CHUNK_LENGTH;
    const splitsSurrogatePair = /[\ud800-\udbff]/.test(value.charAt(end - 1));
    if (splitsSurrogatePair) end -= 1;
    chunks.push(value.slice(start, end));
  }
  return chunks;
}

/** The row `key` holds the chunk count; the rows `key.0`, `key.1` and so on hold the chunks. */
async function listChunkKeys(key: string): Promise<string[]> {
  const chunkCount = Number(await AsyncStorage.getItem(key));
  return range(chunkCount).map((index) => `${key}.${index}`);
}

async function getItem(key: string): Promise<string | null> {
  const chunkKeys = await listChunkKeys(key);
  if (chunkKeys.length === 0) return null;
  const chunks = await Promise.all(chunkKeys.map((chunkKey) => AsyncStorage.getItem(chunkKey)));
  return chunks.join("");
}

async function setItem(key: string, value: string): Promise<void> {
  await writeMutex.acquire();
  try {
    const rows = splitIntoChunks(value).map((chunk, index): [string, string] => [`${key}.${index}`, chunk]);
    const obsoleteKeys = (await listChunkKeys(key)).slice(rows.length);
    await AsyncStorage.multiSet([...rows, [key, String(rows.length)]]);
    if (obsoleteKeys.length > 0) await AsyncStorage.multiRemove(obsoleteKeys);
  } finally {
    writeMutex.release();
  }
}

/** AsyncStorage for values of any length. */
export const chunkedStorage = { getItem, setItem };
