import {
  accessLinkSchema,
  claimPreviewRequestSchema,
  claimPreviewSchema,
  claimRequestSchema,
  unregisteredAttendeeSchema,
  updateAttendeeRequestSchema
} from "@rueda/shared/schemas/bookingLinks";
import { bookingSchema } from "@rueda/shared/schemas/bookings";
import { idParamsSchema } from "@rueda/shared/schemas/fields";

import type { Dependencies } from "../../../dependencies.ts";
import { buildResponseSchema, emptyResponse, type App } from "../../../http/routing.ts";
import { getClientInput } from "../../accounts/index.ts";
import { getAttendee, updateAttendee } from "../application/attendeeDetails.ts";
import { createAccessLink, revokeAccessLink } from "../application/changeAccessLink.ts";
import { claimBooking, previewClaim } from "../application/claimBooking.ts";

const attendeeRouteSchema = {
  params: idParamsSchema,
  response: buildResponseSchema(unregisteredAttendeeSchema)
};

export function registerBookingLinkRoutes(app: App, dependencies: Dependencies): void {
  app.get("/bookings/:id/attendee", { schema: attendeeRouteSchema }, async ({ user, params }) => ({
    data: await getAttendee(dependencies, { user, bookingId: params.id })
  }));

  app.patch(
    "/bookings/:id/attendee",
    { schema: { ...attendeeRouteSchema, body: updateAttendeeRequestSchema } },
    async ({ user, params, body }) => ({
      data: await updateAttendee(dependencies, { ...body, user, bookingId: params.id })
    })
  );

  app.post(
    "/bookings/:id/access-links",
    { schema: { params: idParamsSchema, response: buildResponseSchema(accessLinkSchema) } },
    async ({ user, params }) => ({
      data: await createAccessLink(dependencies, { user, bookingId: params.id })
    })
  );

  app.delete(
    "/bookings/:id/access-links",
    { schema: { params: idParamsSchema, response: emptyResponse } },
    async ({ user, params }) => {
      await revokeAccessLink(dependencies, { user, bookingId: params.id });
      return { data: null };
    }
  );

  // A POST, so that the code stays out of the URL.
  app.post(
    "/me/booking-claims/preview",
    { schema: { body: claimPreviewRequestSchema, response: buildResponseSchema(claimPreviewSchema) } },
    async (request) => ({
      data: await previewClaim(dependencies, {
        ...request.body,
        ...getClientInput(request),
        user: request.user
      })
    })
  );

  app.post(
    "/me/booking-claims",
    { schema: { body: claimRequestSchema, response: buildResponseSchema(bookingSchema) } },
    async (request) => ({
      data: await claimBooking(dependencies, {
        ...request.body,
        ...getClientInput(request),
        user: request.user
      })
    })
  );
}
