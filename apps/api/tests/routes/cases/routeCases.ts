import { accountCases } from "./accountCases.ts";
import { appErrorCases } from "./appErrorCases.ts";
import { attendeeCases } from "./attendeeCases.ts";
import { boardingCases } from "./boardingCases.ts";
import { bookingCases } from "./bookingCases.ts";
import { bookingChangeCases } from "./bookingChangeCases.ts";
import { bookingLinkCases } from "./bookingLinkCases.ts";
import { changeCases } from "./changeCases.ts";
import { chatCases } from "./chatCases.ts";
import { checkInCases } from "./checkInCases.ts";
import { collaboratorDancerCases } from "./collaboratorDancerCases.ts";
import { doorSaleCases } from "./doorSaleCases.ts";
import { companionCases } from "./companionCases.ts";
import { discountCodeCases } from "./discountCodeCases.ts";
import { eventCases } from "./eventCases.ts";
import { importCases } from "./importCases.ts";
import { eventPageCases } from "./eventPageCases.ts";
import { mapCases } from "./mapCases.ts";
import { paymentCases } from "./paymentCases.ts";
import { programmeCases } from "./programmeCases.ts";
import { questionCases } from "./questionCases.ts";
import { roomCases } from "./roomCases.ts";

/**
 * The authorization matrix. A key is a route, followed in parentheses by the name of any further case.
 * - `allowed`: the actors who get `expectedStatus` (200 by default). Every other actor must be refused.
 * - `anonymousStatus`: the refusal of a request without a token, 401 by default.
 * - `buildRequest(scenario, client)`: a request that is valid for `client`, an allowed actor.
 * - `createScenario`: the records that the request needs, `createEventScenario` by default.
 */
export const routeCases = {
  ...accountCases,
  ...appErrorCases,
  ...attendeeCases,
  ...boardingCases,
  ...bookingCases,
  ...bookingChangeCases,
  ...bookingLinkCases,
  ...changeCases,
  ...chatCases,
  ...checkInCases,
  ...collaboratorDancerCases,
  ...doorSaleCases,
  ...companionCases,
  ...discountCodeCases,
  ...eventCases,
  ...importCases,
  ...eventPageCases,
  ...mapCases,
  ...paymentCases,
  ...programmeCases,
  ...questionCases,
  ...roomCases
};
