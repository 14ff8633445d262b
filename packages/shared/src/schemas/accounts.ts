import { z } from "zod";

import { MIN_PASSWORD_LENGTH } from "../limits.ts";
import { changesSchema } from "./changes.ts";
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
const deviceTokenField = { deviceToken: z.string().max(100).optional() };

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
  isSubscribedToNewEvents: z.boolean(),
  /** Read only by the first release of the app. Later ones store the choice on the phone. */
  biometricEnabled: z.boolean()
});
export type User = z.infer<typeof userSchema>;

/** The part of a user that other attendees may see. */
export const publicProfileSchema = userSchema.pick({ id: true, name: true, photoUrl: true, city: true });
export type PublicProfile = z.infer<typeof publicProfileSchema>;

/** An attendee without an account. `email` only receives messages, and need not be unique. */
export const attendeeDetailsSchema = z.object({
  name: nameSchema,
  phone: phoneSchema.nullish(),
  email: emailSchema.nullish(),
  city: createTextSchema(100).nullish(),
  language: languageSchema.optional()
});
export type AttendeeDetails = z.infer<typeof attendeeDetailsSchema>;

export const authResultSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: userSchema
});
export type AuthResult = z.infer<typeof authResultSchema>;

/** A request that presents `deviceToken` is throttled apart from the requests of other clients. */
export const signInResultSchema = authResultSchema.extend({ deviceToken: z.string() });
export type SignInResult = z.infer<typeof signInResultSchema>;

/** `changes` is the first result of `GET /me/changes`. A repeated sign-up has none. */
export const signUpResultSchema = signInResultSchema.extend({ changes: changesSchema.optional() });
export type SignUpResult = z.infer<typeof signUpResultSchema>;

export const registerRequestSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
  name: nameSchema,
  phone: phoneSchema,
  termsAccepted: z.literal(true),
  language: languageSchema.optional()
});
export type RegisterRequest = z.infer<typeof registerRequestSchema>;

export const loginRequestSchema = z.object({
  email: emailSchema,
  password: currentPasswordSchema,
  ...deviceTokenField
});
export type LoginRequest = z.infer<typeof loginRequestSchema>;

export const refreshTokenRequestSchema = z.object({ refreshToken: z.string().min(1).max(200) });

/** `authSessionId`, the access token's `sid`, can only end its session, so a signed-out phone may store it. */
const sessionRevocationSchema = z.object({
  authSessionId: idSchema,
  /** True when a new session of the same user replaces this one, which leaves location sharing on. */
  isReplaced: z.boolean().optional()
});
export type SessionRevocation = z.infer<typeof sessionRevocationSchema>;

export const logoutRequestSchema = z.union([refreshTokenRequestSchema, sessionRevocationSchema]);
export type LogoutRequest = z.infer<typeof logoutRequestSchema>;

/** The body of `POST /auth/password-reset/request`. */
export const resetCodeRequestSchema = z.object({ email: emailSchema, ...deviceTokenField });
export type ResetCodeRequest = z.infer<typeof resetCodeRequestSchema>;

export const RESET_CODE_LENGTH = 6;

/** The body of `POST /auth/password-reset/confirmation`, which answers with an `AuthResult`. */
export const resetPasswordRequestSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .overwrite((text) => text.replace(/[\s-]/g, ""))
    .length(RESET_CODE_LENGTH),
  password: newPasswordSchema,
  ...deviceTokenField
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
    isSubscribedToNewEvents: z.boolean(),
    biometricEnabled: z.boolean()
  })
  .partial();
export type UpdateProfileRequest = z.infer<typeof updateProfileRequestSchema>;

export const changeEmailRequestSchema = z.object({ email: emailSchema, password: currentPasswordSchema });
export type ChangeEmailRequest = z.infer<typeof changeEmailRequestSchema>;

export const changePasswordRequestSchema = z.object({
  password: currentPasswordSchema,
  newPassword: newPasswordSchema
});
export type ChangePasswordRequest = z.infer<typeof changePasswordRequestSchema>;

export const deleteAccountRequestSchema = z.object({ password: currentPasswordSchema });

/** The query of the paged `GET /users`. `query` matches a name, a phone number or a whole e-mail address. */
export const userListQuerySchema = searchQuerySchema.extend({ role: roleSchema.optional() });
export type UserListQuery = z.infer<typeof userListQuerySchema>;

export const setRoleRequestSchema = z.object({ role: roleSchema, expectedRole: roleSchema.optional() });
export type SetRoleRequest = z.infer<typeof setRoleRequestSchema>;

export const pushPlatforms = ["ios", "android"] as const;
export const pushTokenRequestSchema = z.object({
  token: createTextSchema(512).min(1),
  platform: z.enum(pushPlatforms)
});
export type PushTokenRequest = z.infer<typeof pushTokenRequestSchema>;
