import { changeFavouritesRequestSchema, favouriteSchema } from "@rueda/shared/schemas/favourites";

import type { Dependencies } from "../../../dependencies.ts";
import { buildResponseSchema, type App } from "../../../http/routing.ts";
import { changeFavourites } from "../application/changeFavourites.ts";
import { listFavourites } from "../infrastructure/favouriteRepository.ts";

const response = buildResponseSchema(favouriteSchema.array());

export function registerFavouriteRoutes(app: App, dependencies: Dependencies): void {
  app.get("/me/favourites", { schema: { response } }, async ({ user }) => ({
    data: await listFavourites(dependencies.database, user.id)
  }));

  app.patch(
    "/me/favourites",
    { schema: { body: changeFavouritesRequestSchema, response } },
    async ({ user, body }) => ({
      data: await changeFavourites(dependencies, { ...body, userId: user.id })
    })
  );
}
