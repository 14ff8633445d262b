import type { Migration, PersistedState } from "../migrations";
import { addBankFeatures } from "./addBankFeatures";
import { addCheapestOptions } from "./addCheapestOptions";
import { addEventVersions } from "./addEventVersions";
import { addGuestFields } from "./addGuestFields";
import { addPaymentFields } from "./addPaymentFields";
import { addQuestionFields } from "./addQuestionFields";
import { addReceiptFields } from "./addReceiptFields";
import { addRecipientRoles } from "./addRecipientRoles";
import { addSalesFields } from "./addSalesFields";
import { addScheduleVersions } from "./addScheduleVersions";
import { addSubscriptionField } from "./addSubscriptionField";
import { addTransferConditions } from "./addTransferConditions";
import { keepBiometricChoice } from "./keepBiometricChoice";
import { queueFavourites } from "./queueFavourites";
import { upgradeBookings } from "./upgradeBookings";

/** A step can read the fields that an earlier one adds. */
const steps: Migration[] = [
  addBankFeatures,
  addEventVersions,
  addGuestFields,
  addPaymentFields,
  addQuestionFields,
  addReceiptFields,
  addRecipientRoles,
  addSalesFields,
  addCheapestOptions,
  addScheduleVersions,
  addSubscriptionField,
  addTransferConditions,
  keepBiometricChoice,
  queueFavourites,
  upgradeBookings
];

export function upgradeToVersion2(state: PersistedState): PersistedState {
  return steps.reduce((currentState, applyStep) => applyStep(currentState), state);
}
