import { normalizeDiscountCode } from "@rueda/shared/rules/discountCodes";
import { useEffect, useState } from "react";

import { useCheckDiscountCodeMutation } from "../../api/bookingsApi";

export type DiscountCodeEntry = ReturnType<typeof useDiscountCode>;

/** The typed code, and its terms once the server has accepted it. `initialCode` is checked at once. */
export function useDiscountCode(eventId: string, initialCode = "") {
  const [text, setText] = useState(initialCode);
  const [checkCode, { data: offer, error, isLoading, reset }] = useCheckDiscountCodeMutation();

  useEffect(() => {
    if (initialCode) void checkCode({ eventId, code: initialCode });
  }, [checkCode, eventId, initialCode]);

  function changeText(nextText: string) {
    setText(nextText);
    reset();
  }

  return {
    text,
    offer,
    error,
    isLoading,
    /** True while a code is typed but not accepted. Submitting then would charge the full price. */
    isUnapplied: normalizeDiscountCode(text) !== "" && offer === undefined,
    changeText,
    applyCode: () => checkCode({ eventId, code: text })
  };
}
