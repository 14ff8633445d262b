import { useState } from "react";

/** The acceptance applies to one text, so it is withdrawn when `conditions` changes. */
export function useConditionsAcceptance(conditions: string | null) {
  const [acceptedText, setAcceptedText] = useState<string>();
  const acceptedConditions = acceptedText === conditions ? acceptedText : undefined;

  return {
    acceptedConditions,
    isAcceptanceMissing: Boolean(conditions) && acceptedConditions === undefined,
    /** For `ConditionsAcceptance`. */
    acceptanceProps: {
      isAccepted: acceptedConditions !== undefined,
      onChange: (isAccepted: boolean) => setAcceptedText(isAccepted && conditions ? conditions : undefined)
    }
  };
}
