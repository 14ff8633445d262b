import { normalizeIP } from "@fastify/rate-limit";
import {
  cancelBookingRequestSchema,
  releaseBookingsRequestSchema,
  releaseBookingsResultSchema
} from "@rueda/shared/schemas/bookingChanges";
import { bookingSchema, createBookingRequestSchema } from "@rueda/shared/schemas/bookings";
import { idParamsSchema } from "@rueda/shared/schemas/fields";

import type { Dependencies } from "../../../dependencies.ts";
import { buildResponseSchema, staffAccess, type App } from "../../../http/routing.ts";
import {
  approveCancellation,
  cancelBooking,
  rejectCancellation,
  requestCancellation,
  withdrawCancellation
} from "../application/cancellation.ts";
import { createBooking } from "../application/createBooking.ts";
import { releaseUnpaidBookings } from "../application/releaseUnpaidBookings.ts";

/** The prefix that providers commonly give one subscriber, who can use any address in it. */
const IPV6_PREFIX_LENGTH = 56;

const response = buildResponseSchema(bookingSchema);
const ownerOptions = { schema: { params: idParamsSchema, response } };
const staffOptions = { ...ownerOptions, config: staffAccess };
const cancellationOptions = {
  config: staffAccess,
  schema: { ...ownerOptions.schema, body: cancelBookingRequestSchema.nullish() }
};

export function registerBookingWorkflowRoutes(app: App, dependencies: Dependencies): void {
  app.post(
    "/bookings",
    { schema: { body: createBookingRequestSchema, response } },
    async ({ user, body, ip }) => ({
      data: await createBooking(dependencies, {
        ...body,
        user,
        clientAddress: normalizeIP(ip, IPV6_PREFIX_LENGTH)
      })
    })
  );

  app.post("/bookings/:id/cancellation-request", ownerOptions, async ({ user, params }) => ({
    data: await requestCancellation(dependencies, { user, bookingId: params.id })
  }));

  app.delete("/bookings/:id/cancellation-request", ownerOptions, async ({ user, params }) => ({
    data: await withdrawCancellation(dependencies, { user, bookingId: params.id })
  }));

  app.post("/bookings/:id/cancellation-approval", cancellationOptions, async ({ user, params, body }) => ({
    data: await approveCancellation(dependencies, { ...body, user, bookingId: params.id })
  }));

  app.post("/bookings/:id/cancellation-rejection", staffOptions, async ({ user, params }) => ({
    data: await rejectCancellation(dependencies, { user, bookingId: params.id })
  }));

  app.post("/bookings/:id/cancellation", cancellationOptions, async ({ user, params, body }) => ({
    data: await cancelBooking(dependencies, { ...body, user, bookingId: params.id })
  }));

  app.post(
    "/events/:id/bookings/release",
    {
      config: staffAccess,
      schema: {
        params: idParamsSchema,
        body: releaseBookingsRequestSchema,
        response: buildResponseSchema(releaseBookingsResultSchema)
      }
    },
    async ({ user, params, body }) => ({
      data: await releaseUnpaidBookings(dependencies, { ...body, user, eventId: params.id })
    })
  );
}
