import type { Migration, PersistedState } from "../migrations";
import { addCheapestOptions } from "./addCheapestOptions";
import { addEventVersions } from "./addEventVersions";
import { addGuestFields } from "./addGuestFields";
import { addPaymentFields } from "./addPaymentFields";
import { addQuestionFields } from "./addQuestionFields";
import { addReceiptFields } from "./addReceiptFields";
import { addSalesFields } from "./addSalesFields";
import { addScheduleVersions } from "./addScheduleVersions";
import { addTransferConditions } from "./addTransferConditions";
import { keepBiometricChoice } from "./keepBiometricChoice";
import { queueFavourites } from "./queueFavourites";
import { upgradeBookings } from "./upgradeBookings";

/** The steps are independent of each other. */
const steps: Migration[] = [
  addEventVersions,
  addGuestFields,
  addPaymentFields,
  addQuestionFields,
  addReceiptFields,
  addSalesFields,
  addCheapestOptions,
  addScheduleVersions,
  addTransferConditions,
  keepBiometricChoice,
  queueFavourites,
  upgradeBookings
];

export function upgradeToVersion2(state: PersistedState): PersistedState {
  return steps.reduce((currentState, applyStep) => applyStep(currentState), state);
}
