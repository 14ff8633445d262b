import { z } from "zod";

export const MAX_STACK_FRAME_COUNT = 30;

/** It has no free text, so it cannot hold personal data. An error's message can quote any value. */
export const appErrorReportSchema = z.object({
  kind: z.enum(["fatal", "uncaught", "rejection", "render"]),
  /** The error's `code`, or else its `name`. */
  errorType: z.string().regex(/^[A-Za-z_]{1,80}$/),
  /** Each is `function@line:column`, the format that metro-symbolicate reads. */
  stackFrames: z.array(z.string().regex(/^[\w$.]{1,80}@\d{1,9}:\d{1,9}$/)).max(MAX_STACK_FRAME_COUNT),
  platform: z.string().regex(/^[a-z]{1,10}$/),
  appVersion: z
    .string()
    .regex(/^[\d.]{1,20}$/)
    .optional()
});

export type AppErrorReport = z.infer<typeof appErrorReportSchema>;
export type AppErrorKind = AppErrorReport["kind"];
