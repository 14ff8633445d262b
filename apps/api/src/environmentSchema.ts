import { z } from "zod";

const MIN_SECRET_LENGTH = 32;
const MIN_DISTINCT_SECRET_CHARACTERS = 8;
const PLACEHOLDER_PATTERN =
  /change.?(me|this)|replace.?(me|this|with)|example|placeholder|not.for.production/i;

const secretSchema = z
  .string()
  .refine(
    (secret) => secret.length >= MIN_SECRET_LENGTH && new Set(secret).size >= MIN_DISTINCT_SECRET_CHARACTERS,
    `must be a random value of at least ${MIN_SECRET_LENGTH} characters`
  )
  .refine((secret) => !PLACEHOLDER_PATTERN.test(secret), "must not be an example value");

function createUrlSchema(...protocols: string[]) {
  const error = `must be a URL that starts with ${protocols.map((protocol) => `${protocol}://`).join(" or ")}`;
  return z.string().pipe(z.url({ protocol: new RegExp(`^(${protocols.join("|")})$`), error }));
}

const removeTrailingSlashes = (url: string) => url.replace(/\/+$/, "");
const webUrlSchema = createUrlSchema("https", "http");
const baseUrlSchema = webUrlSchema.transform(removeTrailingSlashes);
const limitSchema = z.coerce.number("must be a positive integer").int().min(1);

const addressRangeSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);
const addressListSchema = z
  .string()
  .transform((list) => list.split(",").map((address) => address.trim()))
  .refine(
    (addresses) =>
      addresses.every((address) => addressRangeSchema.safeParse(address).success && !address.endsWith("/0")),
    "must be IP addresses or CIDR ranges other than /0, separated by commas"
  );

const fingerprintListSchema = z
  .string()
  .transform((list) => list.split(",").map((fingerprint) => fingerprint.trim().toUpperCase()))
  .refine(
    (fingerprints) => fingerprints.every((fingerprint) => /^[\dA-F]{2}(:[\dA-F]{2}){31}$/.test(fingerprint)),
    "must be SHA-256 fingerprints of 32 bytes such as 14:6D:…:E5, separated by commas"
  );

export const databaseVariablesSchema = z.object({ DATABASE_URL: createUrlSchema("postgres", "postgresql") });

export const serverVariablesSchema = databaseVariablesSchema.extend({
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce.number("must be an integer from 0 to 65535").int().min(0).max(65_535).default(3000),
  PUBLIC_URL: createUrlSchema("https").transform(removeTrailingSlashes),
  TOKEN_SECRET: secretSchema,
  ORGANISER_NAME: z.string(),
  ORGANISER_TAX_ID: z.string(),
  TERMS_URL: webUrlSchema,
  PRIVACY_URL: webUrlSchema,
  LOG_LEVEL: z.enum(["error", "warn", "info", "debug"]).default("info"),
  TRUSTED_PROXIES: addressListSchema.default(["127.0.0.0/8", "::1"]),
  ACCOUNT_REQUESTS_PER_MINUTE: limitSchema.default(600),
  MAX_UNPAID_BOOKINGS_PER_ADDRESS: limitSchema.default(50),
  ADDRESS_REQUESTS_PER_MINUTE: limitSchema.default(6_000),
  PHOTO_QUOTA_MEGABYTES: limitSchema.default(200),
  PHOTO_UPLOADS_PER_HOUR: limitSchema.default(60)
});

/** An adapter, or the links to one platform's app, is configured once any of its variables is set. */
export const adapterVariableSchemas = {
  hyperswitch: z.object({
    HYPERSWITCH_URL: baseUrlSchema,
    HYPERSWITCH_API_KEY: secretSchema,
    HYPERSWITCH_PROFILE_ID: z.string().optional(),
    HYPERSWITCH_WEBHOOK_SECRET: secretSchema
  }),
  gorush: z.object({ GORUSH_URL: baseUrlSchema, GORUSH_IOS_BUNDLE_ID: z.string() }),
  smtp: z.object({
    SMTP_URL: createUrlSchema("smtps", "smtp"),
    SMTP_FROM: z.string().regex(/\S@\S/, "must contain an e-mail address")
  }),
  libreTranslate: z.object({
    LIBRETRANSLATE_URL: baseUrlSchema,
    LIBRETRANSLATE_API_KEY: z.string().optional()
  }),
  iosApp: z.object({
    IOS_APP_ID: z
      .string()
      .regex(
        /^[\dA-Z]{10}(\.[\w-]+)+$/,
        "must be the team id and the bundle id, such as A1B2C3D4E5.app.rueda.mobile"
      ),
    IOS_STORE_URL: webUrlSchema.optional()
  }),
  androidApp: z.object({
    ANDROID_APP_ID: z.string().regex(/^\w+(\.\w+)+$/, "must be a package name, such as app.rueda.mobile"),
    ANDROID_CERTIFICATE_FINGERPRINTS: fingerprintListSchema,
    ANDROID_STORE_URL: webUrlSchema.optional()
  })
};

export const environmentSchema = z
  .object(adapterVariableSchemas)
  .partial()
  .extend({ server: serverVariablesSchema });
