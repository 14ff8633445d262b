import { typedAmountSchema } from "@rueda/shared/rules/money";
import { busRouteFieldsSchema } from "@rueda/shared/schemas/bus";
import { priceCentsSchema } from "@rueda/shared/schemas/fields";
import { z } from "zod";

const fieldsSchema = busRouteFieldsSchema.extend({ priceCents: typedAmountSchema.pipe(priceCentsSchema) });

/** Without `seatCount` the price field is hidden, so its text is ignored. */
export const routeFormSchema = z
  .custom<z.input<typeof fieldsSchema>>()
  .transform((input) => (input.seatCount === null ? { ...input, priceCents: "0" } : input))
  .pipe(fieldsSchema);
export type RouteFormValues = z.infer<typeof routeFormSchema>;
