import { z } from "zod";

/** The response of the public `GET /config`. */
export const publicConfigSchema = z.object({
  organiserName: z.string(),
  termsUrl: z.string(),
  privacyUrl: z.string(),
  /** False where the adapter, or the organiser's account, is not configured. The app hides those features. */
  features: z.object({
    cardPayments: z.boolean(),
    bankTransfer: z.boolean(),
    bizum: z.boolean(),
    email: z.boolean(),
    push: z.boolean(),
    translation: z.boolean()
  })
});
export type PublicConfig = z.infer<typeof publicConfigSchema>;
