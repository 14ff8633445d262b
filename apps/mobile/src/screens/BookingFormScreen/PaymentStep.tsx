import type { PaymentMethod } from "@rueda/shared/schemas/bookings";
import { useController } from "react-hook-form";

import { DiscountCodeField } from "../../components/bookingForm/DiscountCodeField";
import { InstalmentPlanSection } from "../../components/bookingForm/InstalmentPlanSection";
import type { DiscountCodeEntry } from "../../hooks/bookings/useDiscountCode";
import { listChoices } from "./bookingFormSchema";
import type { OrderQuote } from "./buildOrderQuote";
import { PaymentMethodSection } from "./PaymentMethodSection";
import type { StepProps } from "./StepProps";

interface PaymentStepProps extends StepProps {
  methods: PaymentMethod[];
  discountCode: DiscountCodeEntry;
  quote: OrderQuote | null;
}

export function PaymentStep({ event, control, values, methods, discountCode, quote }: PaymentStepProps) {
  const { field } = useController({ control, name: "instalmentCount" });
  const roomOptionIds = listChoices(values).map((choices) => choices.roomOptionId);

  return (
    <>
      <DiscountCodeField event={event} entry={discountCode} roomOptionIds={roomOptionIds} />
      <PaymentMethodSection control={control} methods={methods} collaborators={event.collaborators} />
      <InstalmentPlanSection
        terms={event}
        quote={quote}
        instalmentCount={field.value}
        onChange={field.onChange}
      />
    </>
  );
}
