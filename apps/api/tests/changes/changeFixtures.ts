import { requireData } from "../support/harness.ts";

export function readChanges(client, cursor?) {
  return requireData(client.get(cursor === undefined ? "/me/changes" : `/me/changes?cursor=${cursor}`));
}

/** The tags that `operation` changes for `client`. */
export async function listChangedTags(client, operation) {
  const { cursor } = await readChanges(client);
  await operation();
  return (await readChanges(client, cursor)).tags;
}
