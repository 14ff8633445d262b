import type { EventListItem } from "@rueda/shared/schemas/events";

import type { PersistedState } from "../migrations";
import { mapCachedResponses } from "./mapCachedResponses";

/** In version 1, no option had a name, a description or a price step. */
function buildCheapestOption(priceCents: number | null): EventListItem["cheapestOption"] {
  if (priceCents === null) return null;
  return { name: null, description: null, priceCents, basePriceCents: priceCents, priceSteps: [] };
}

export function addCheapestOptions(state: PersistedState): PersistedState {
  return mapCachedResponses(state, ["getEvents"], (events: EventListItem[]) =>
    events.map((event) => ({ ...event, cheapestOption: buildCheapestOption(event.fromPriceCents) }))
  );
}
