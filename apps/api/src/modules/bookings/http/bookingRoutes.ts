import {
  bookingBalanceSchema,
  bookingHistoryEntrySchema,
  bookingListItemSchema,
  bookingListQuerySchema,
  bookingSchema
} from "@rueda/shared/schemas/bookings";
import { idParamsSchema } from "@rueda/shared/schemas/fields";

import type { Dependencies } from "../../../dependencies.ts";
import {
  buildResponseSchema,
  buildPageResponseSchema,
  staffAccess,
  type App
} from "../../../http/routing.ts";
import { getBooking, listEventBookings } from "../application/readBookings.ts";
import { listUserBookingViews } from "../infrastructure/bookingViews.ts";
import { listBookingHistory } from "../infrastructure/historyRepository.ts";

export function registerBookingRoutes(app: App, dependencies: Dependencies): void {
  const { database, clock } = dependencies;

  app.get(
    "/me/bookings",
    { schema: { response: buildResponseSchema(bookingSchema.array()) } },
    async ({ user }) => ({ data: await listUserBookingViews(database, user.id, clock.now()) })
  );

  app.get(
    "/bookings/:id",
    { schema: { params: idParamsSchema, response: buildResponseSchema(bookingSchema) } },
    async ({ user, params }) => ({ data: await getBooking(dependencies, { user, bookingId: params.id }) })
  );

  app.get(
    "/bookings/:id/history",
    {
      config: staffAccess,
      schema: { params: idParamsSchema, response: buildResponseSchema(bookingHistoryEntrySchema.array()) }
    },
    async ({ params }) => ({ data: await listBookingHistory(database, params.id) })
  );

  app.get(
    "/events/:id/bookings",
    {
      schema: {
        params: idParamsSchema,
        querystring: bookingListQuerySchema,
        response: buildPageResponseSchema(bookingListItemSchema.or(bookingBalanceSchema))
      }
    },
    ({ user, params, query }) => listEventBookings(dependencies, { ...query, user, eventId: params.id })
  );
}
