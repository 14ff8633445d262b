import { getSearchWords } from "@rueda/shared/rules/nameSearch";
import type { FileValue, ValueMapping } from "@rueda/shared/schemas/bookingImport";
import type { RoomOption } from "@rueda/shared/schemas/events";
import { isSubset } from "es-toolkit";

import { splitLabels } from "../../tableImport/index.ts";

/** A key travels in the query string. */
const MAX_KEY_LENGTH = 60;

const ROOM_WORDS = ["habitacion", "hab", "room", "chambre", "camera", "quarto", "en"];

const singleLabels = splitLabels("individual, ind, single, sencilla, individuelle, einzelzimmer, singola");
const passLabels = splitLabels(
  "pase, solo pase, pass, pass only, full pass, fullpass, sin alojamiento, sin hotel, passe"
);
const sharedLabels = splitLabels("compartida, shared");
const labelsByBedCount: Record<number, string[]> = {
  2: splitLabels("doble, doble compartida, double, shared double, twin, doppelzimmer, doppia, duplo"),
  3: splitLabels("triple, triple compartida, shared triple, dreibettzimmer, tripla, triplo"),
  4: splitLabels("cuadruple, cuadruple compartida, quadruple, quad, vierbettzimmer, quadrupla, quadruplo")
};

export type ImportOption = Pick<RoomOption, "id" | "name" | "type" | "bedsPerRoom" | "priceCents">;

export interface NamedTarget {
  id: string;
  name: string | null;
}

export function getValueKey(text = ""): string {
  return getSearchWords(text).join(" ").slice(0, MAX_KEY_LENGTH).toWellFormed();
}

/** The first of `predicates` that any target passes decides. Returns undefined when several pass it. */
function findOnlyMatch<Target extends NamedTarget>(
  targets: Target[],
  ...predicates: ((target: Target) => boolean)[]
) {
  const matches = predicates.map((predicate) => targets.filter(predicate)).find(({ length }) => length > 0);
  return matches?.length === 1 ? matches[0]?.id : undefined;
}

function isPartOfName(key: string, { name }: NamedTarget): boolean {
  return isSubset(getSearchWords(name ?? ""), key.split(" "));
}

function listTypeLabels({ type, bedsPerRoom }: ImportOption): string[] {
  if (type === "shared_double") return [...sharedLabels, ...(labelsByBedCount[bedsPerRoom] ?? [])];
  return type === "single" ? singleLabels : passLabels;
}

/** Returns undefined unless exactly one option fits. An empty value fits the only option of an event. */
export function findOptionId(key: string, roomOptions: ImportOption[]): string | undefined {
  if (key === "") return findOnlyMatch(roomOptions, () => true);
  const typeLabel = key
    .split(" ")
    .filter((word) => !ROOM_WORDS.includes(word))
    .join(" ");
  return findOnlyMatch(
    roomOptions,
    (option) => getValueKey(option.name ?? "") === key,
    (option) => listTypeLabels(option).includes(typeLabel),
    (option) => isPartOfName(key, option)
  );
}

/** Returns null for an empty value, and undefined unless exactly one collaborator fits. */
export function findCollaboratorId(key: string, collaborators: NamedTarget[]): string | null | undefined {
  if (key === "") return null;
  return findOnlyMatch(
    collaborators,
    (collaborator) => getValueKey(collaborator.name ?? "") === key,
    (collaborator) => isPartOfName(key, collaborator)
  );
}

/** The distinct values of a column by their key. A mapping to an id that `targets` lacks is ignored. */
export function mapValues<Target extends NamedTarget>(
  texts: string[],
  targets: Target[],
  findTargetId: (key: string, targets: Target[]) => string | null | undefined,
  mapping: ValueMapping = {}
): Map<string, FileValue> {
  const mappedIds = new Map(
    Object.entries(mapping).filter(([, id]) => id === null || targets.some((target) => target.id === id))
  );
  return new Map(
    Map.groupBy(texts, (text) => getValueKey(text))
      .entries()
      .map(([key, group]) => {
        const targetId = mappedIds.has(key) ? mappedIds.get(key) : findTargetId(key, targets);
        const text = key && (group[0] ?? "").slice(0, MAX_KEY_LENGTH);
        return [
          key,
          { key, text, rowCount: group.length, isMapped: targetId !== undefined, targetId: targetId ?? null }
        ];
      })
  );
}
