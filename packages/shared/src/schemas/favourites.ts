import { z } from "zod";

import { idSchema } from "./fields.ts";

export const MAX_FAVOURITE_CHANGES = 500;

export const favouriteSchema = z.object({ eventId: idSchema, sessionId: idSchema });
export type Favourite = z.infer<typeof favouriteSchema>;

/** Changes, not the whole list, so that two phones that were offline both keep theirs. */
export const changeFavouritesRequestSchema = z.object({
  changes: z.array(z.object({ sessionId: idSchema, isFavourite: z.boolean() })).max(MAX_FAVOURITE_CHANGES)
});
export type ChangeFavouritesRequest = z.infer<typeof changeFavouritesRequestSchema>;
