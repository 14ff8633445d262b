import { z } from "zod";

const environmentSchema = z.object({
  DATABASE_URL: z.url(),
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  PUBLIC_URL: z.url({ protocol: /^https$/ }),
  TOKEN_SECRET: z.string().min(32),
  ORGANISER_NAME: z.string().min(1),
  ORGANISER_TAX_ID: z.string().min(1),
  TERMS_URL: z.url(),
  PRIVACY_URL: z.url()
});

/** The configuration that use cases read. */
export interface Settings {
  publicUrl: string;
  tokenSecret: string;
  organiserName: string;
  organiserTaxId: string;
  termsUrl: string;
  privacyUrl: string;
}

export function loadConfig() {
  const result = environmentSchema.safeParse(process.env);
  if (!result.success) throw new Error(`Invalid environment variables:\n${z.prettifyError(result.error)}`);

  const environment = result.data;
  const settings: Settings = {
    publicUrl: environment.PUBLIC_URL,
    tokenSecret: environment.TOKEN_SECRET,
    organiserName: environment.ORGANISER_NAME,
    organiserTaxId: environment.ORGANISER_TAX_ID,
    termsUrl: environment.TERMS_URL,
    privacyUrl: environment.PRIVACY_URL
  };
  return { databaseUrl: environment.DATABASE_URL, host: environment.HOST, port: environment.PORT, settings };
}
