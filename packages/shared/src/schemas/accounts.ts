import { z } from "zod";

import { MIN_PASSWORD_LENGTH } from "../limits.ts";
import {
  createNameSchema,
  createTextSchema,
  idSchema,
  languageSchema,
  phoneSchema,
  photoUrlSchema,
  searchQuerySchema
} from "./fields.ts";

export const roles = ["attendee", "collaborator", "staff"] as const;
export const roleSchema = z.enum(roles);
export type Role = z.infer<typeof roleSchema>;

const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());
const nameSchema = createNameSchema(100);
const currentPasswordSchema = z.string().min(1).max(200);
const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(200);

export const userSchema = z.object({
  id: idSchema,
  name: z.string(),
  phone: z.string(),
  email: z.string(),
  city: z.string().nullable(),
  photoUrl: z.string().nullable(),
  role: roleSchema,
  language: languageSchema,
  listed: z.boolean(),
  biometricEnabled: z.boolean()
});
export type User = z.infer<typeof userSchema>;

/** The part of a user that other attendees may see. */
export const publicProfileSchema = userSchema.pick({ id: true, name: true, photoUrl: true, city: true });
export type PublicProfile = z.infer<typeof publicProfileSchema>;

export const authResultSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: userSchema
});
export type AuthResult = z.infer<typeof authResultSchema>;

export const registerRequestSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
  name: nameSchema,
  phone: phoneSchema,
  termsAccepted: z.literal(true),
  language: languageSchema.optional()
});
export type RegisterRequest = z.infer<typeof registerRequestSchema>;

export const loginRequestSchema = z.object({ email: emailSchema, password: currentPasswordSchema });
export type LoginRequest = z.infer<typeof loginRequestSchema>;

/** The body of `POST /auth/refresh` and `POST /auth/logout`. */
export const refreshTokenRequestSchema = z.object({ refreshToken: z.string().min(1).max(200) });

/** The body of `POST /auth/password-reset/request`. */
export const resetCodeRequestSchema = z.object({ email: emailSchema });
export type ResetCodeRequest = z.infer<typeof resetCodeRequestSchema>;

export const RESET_CODE_LENGTH = 6;

/** The body of `POST /auth/password-reset/confirmation`, which answers with an `AuthResult`. */
export const resetPasswordRequestSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .overwrite((text) => text.replace(/[\s-]/g, ""))
    .length(RESET_CODE_LENGTH),
  password: newPasswordSchema
});
export type ResetPasswordRequest = z.infer<typeof resetPasswordRequestSchema>;

export const updateProfileRequestSchema = z
  .object({
    name: nameSchema,
    phone: phoneSchema,
    city: createTextSchema(100).nullable(),
    photoUrl: photoUrlSchema.nullable(),
    language: languageSchema,
    listed: z.boolean(),
    biometricEnabled: z.boolean()
  })
  .partial();
export type UpdateProfileRequest = z.infer<typeof updateProfileRequestSchema>;

export const deleteAccountRequestSchema = z.object({ password: currentPasswordSchema });

/** The query of the paged `GET /users`. `query` matches a name or a whole e-mail address. */
export const userListQuerySchema = searchQuerySchema.extend({ role: roleSchema.optional() });
export type UserListQuery = z.infer<typeof userListQuerySchema>;

export const setRoleRequestSchema = z.object({ role: roleSchema });

export const pushPlatforms = ["ios", "android"] as const;
export const pushTokenRequestSchema = z.object({
  token: createTextSchema(512).min(1),
  platform: z.enum(pushPlatforms)
});
export type PushTokenRequest = z.infer<typeof pushTokenRequestSchema>;
