import { bookingHistoryEntrySchema } from "@rueda/shared/schemas/bookingHistory";
import {
  bookingBalanceSchema,
  bookingListItemSchema,
  bookingListQuerySchema,
  duplicateBookingsQuerySchema
} from "@rueda/shared/schemas/bookingList";
import {
  bookingSchema,
  ownBookingsQuerySchema,
  staffNoteRequestSchema,
  staffNoteSchema
} from "@rueda/shared/schemas/bookings";
import { idParamsSchema } from "@rueda/shared/schemas/fields";

import type { Dependencies } from "../../../dependencies.ts";
import {
  buildResponseSchema,
  buildPageResponseSchema,
  staffAccess,
  type App
} from "../../../http/routing.ts";
import { getBooking, listEventBookings, listLikelyDuplicates } from "../application/readBookings.ts";
import { getStaffNote, setStaffNote } from "../application/staffNotes.ts";
import { listUserBookingViews } from "../infrastructure/bookingViews.ts";
import { listBookingHistory } from "../infrastructure/historyRepository.ts";

const noteRouteSchema = { params: idParamsSchema, response: buildResponseSchema(staffNoteSchema) };

export function registerBookingRoutes(app: App, dependencies: Dependencies): void {
  const { database, clock } = dependencies;

  app.get(
    "/me/bookings",
    { schema: { querystring: ownBookingsQuerySchema, response: buildResponseSchema(bookingSchema.array()) } },
    async ({ user, query }) => ({
      data: await listUserBookingViews(database, { ...query, userId: user.id }, clock.now())
    })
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

  app.get("/bookings/:id/note", { config: staffAccess, schema: noteRouteSchema }, async ({ params }) => ({
    data: await getStaffNote(dependencies, params.id)
  }));

  app.put(
    "/bookings/:id/note",
    { config: staffAccess, schema: { ...noteRouteSchema, body: staffNoteRequestSchema } },
    async ({ params, body }) => ({
      data: await setStaffNote(dependencies, { ...body, bookingId: params.id })
    })
  );

  app.get(
    "/events/:id/bookings/duplicates",
    {
      schema: {
        params: idParamsSchema,
        querystring: duplicateBookingsQuerySchema,
        response: buildResponseSchema(bookingBalanceSchema.array())
      }
    },
    async ({ user, params, query }) => ({
      data: await listLikelyDuplicates(dependencies, { ...query, user, eventId: params.id })
    })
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
