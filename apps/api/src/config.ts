import { mapValues } from "es-toolkit";
import type { z } from "zod";

import { adapterVariableSchemas, databaseVariablesSchema, environmentSchema } from "./environmentSchema.ts";

type Environment = Record<string, string | undefined>;

/** The configuration that use cases and the HTTP layer read. */
export interface Settings {
  publicUrl: string;
  tokenSecret: string;
  organiserName: string;
  organiserTaxId: string;
  termsUrl: string;
  privacyUrl: string;
  /** The published apps that open event links. */
  iosApp?: { appId: string; storeUrl?: string };
  androidApp?: { appId: string; certificateFingerprints: string[]; storeUrl?: string };
  /** The peers whose `X-Forwarded-For` header is trusted. */
  trustedProxies: string[];
  accountRequestsPerMinute: number;
  /** Of pending bookings for one event that are not paid by card. */
  maxUnpaidBookingsPerAddress: number;
  addressRequestsPerMinute: number;
  photoQuotaMegabytes: number;
  photoUploadsPerHour: number;
  /** Per address. */
  appErrorReportsPerMinute: number;
}

/** An invalid variable or argument. Its message is complete without a stack trace. */
export class ConfigError extends Error {}

/** Throws a `ConfigError` that names each invalid field. It never quotes a value, which may be a secret. */
export function parseConfig<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input, {
    error: (issue) => (issue.input === undefined ? "is required" : undefined)
  });
  if (result.success) return result.data;
  throw new ConfigError(
    result.error.issues.map(({ path, message }) => `${String(path.at(-1))}: ${message}`).join("\n")
  );
}

/** Compose passes a variable that has no value as an empty string. */
function unsetEmptyVariables(environment: Environment): Environment {
  return mapValues(environment, (value) => value?.trim() || undefined);
}

export function loadDatabaseUrl(): string {
  return parseConfig(databaseVariablesSchema, unsetEmptyVariables(process.env)).DATABASE_URL;
}

export function loadConfig(environment: Environment = process.env) {
  const variables = unsetEmptyVariables(environment);
  const { server, hyperswitch, gorush, smtp, libreTranslate, iosApp, androidApp } = parseConfig(
    environmentSchema,
    {
      server: variables,
      ...mapValues(adapterVariableSchemas, ({ shape }) =>
        Object.keys(shape).some((name) => variables[name]) ? variables : undefined
      )
    }
  );

  const settings: Settings = {
    publicUrl: server.PUBLIC_URL,
    tokenSecret: server.TOKEN_SECRET,
    organiserName: server.ORGANISER_NAME,
    organiserTaxId: server.ORGANISER_TAX_ID,
    termsUrl: server.TERMS_URL,
    privacyUrl: server.PRIVACY_URL,
    iosApp: iosApp && { appId: iosApp.IOS_APP_ID, storeUrl: iosApp.IOS_STORE_URL },
    androidApp: androidApp && {
      appId: androidApp.ANDROID_APP_ID,
      certificateFingerprints: androidApp.ANDROID_CERTIFICATE_FINGERPRINTS,
      storeUrl: androidApp.ANDROID_STORE_URL
    },
    trustedProxies: server.TRUSTED_PROXIES,
    accountRequestsPerMinute: server.ACCOUNT_REQUESTS_PER_MINUTE,
    maxUnpaidBookingsPerAddress: server.MAX_UNPAID_BOOKINGS_PER_ADDRESS,
    addressRequestsPerMinute: server.ADDRESS_REQUESTS_PER_MINUTE,
    photoQuotaMegabytes: server.PHOTO_QUOTA_MEGABYTES,
    appErrorReportsPerMinute: 20,
    photoUploadsPerHour: server.PHOTO_UPLOADS_PER_HOUR
  };

  return {
    databaseUrl: server.DATABASE_URL,
    host: server.HOST,
    port: server.PORT,
    logLevel: server.LOG_LEVEL,
    settings,
    hyperswitch: hyperswitch && {
      url: hyperswitch.HYPERSWITCH_URL,
      apiKey: hyperswitch.HYPERSWITCH_API_KEY,
      profileId: hyperswitch.HYPERSWITCH_PROFILE_ID,
      webhookSecret: hyperswitch.HYPERSWITCH_WEBHOOK_SECRET
    },
    gorush: gorush && { url: gorush.GORUSH_URL, iosBundleId: gorush.GORUSH_IOS_BUNDLE_ID },
    smtp: smtp && { url: smtp.SMTP_URL, from: smtp.SMTP_FROM },
    libreTranslate: libreTranslate && {
      url: libreTranslate.LIBRETRANSLATE_URL,
      apiKey: libreTranslate.LIBRETRANSLATE_API_KEY
    }
  };
}
