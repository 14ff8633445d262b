import { z } from "zod";

export const uploadedPhotoSchema = z.object({ photoUrl: z.string(), width: z.int(), height: z.int() });
export type UploadedPhoto = z.infer<typeof uploadedPhotoSchema>;

export const photoQuerySchema = z.object({ size: z.enum(["full", "thumbnail"]).default("full") });
export type PhotoSize = z.infer<typeof photoQuerySchema>["size"];
