import { findSurplusRole } from "@rueda/shared/rules/danceRoles";
import { listMissingQuestions } from "@rueda/shared/rules/questions";
import type { EventDetail } from "@rueda/shared/schemas/events";

import type { ApiError } from "../../api/client/ApiError";
import { listPersonalQuestions, pickValidAnswers } from "../../components/questions/personalAnswers";
import { listChoices, type BookingFormValues } from "./bookingFormSchema";

/** Undefined until everyone has a role, because the next one may offset the surplus. */
export function findOrderSurplusRole(event: EventDetail, values: BookingFormValues) {
  const roles = listChoices(values).map((choices) => choices.danceRole);
  return roles.every(Boolean) ? findSurplusRole(event.roleAllowance, roles) : undefined;
}

/** The error with which the server would refuse the roles and answers. */
export function findDetailsError(
  event: EventDetail,
  values: BookingFormValues
): Omit<ApiError, "message"> | undefined {
  const surplusRole = findOrderSurplusRole(event, values);
  if (surplusRole) return { code: "DANCE_ROLE_FULL", details: { reason: surplusRole } };

  const { choices } = values;
  const missingQuestions = listMissingQuestions(
    listPersonalQuestions(event, choices),
    pickValidAnswers(event, choices)
  );
  if (missingQuestions.length > 0) return { code: "ANSWER_REQUIRED" };
  const isRoleMissing = event.asksDanceRole && listChoices(values).some(({ danceRole }) => !danceRole);
  return isRoleMissing ? { code: "DANCE_ROLE_REQUIRED" } : undefined;
}
