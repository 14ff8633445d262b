import type { User } from "@rueda/shared/schemas/accounts";
import {
  checkInParamsSchema,
  codeScanRequestSchema,
  doorActivitySchema,
  extraHandoverRequestSchema,
  guestSchema,
  manualScanRequestSchema,
  scanConflictSchema,
  scanOutcomeSchema,
  scanParamsSchema,
  scanUploadRequestSchema,
  undoCheckInQuerySchema
} from "@rueda/shared/schemas/checkIn";
import { idParamsSchema, pageQuerySchema } from "@rueda/shared/schemas/fields";

import type { Dependencies } from "../../../dependencies.ts";
import {
  buildResponseSchema,
  buildPageResponseSchema,
  priorityAccess,
  type App
} from "../../../http/routing.ts";
import { requireCrewAccess } from "../../events/index.ts";
import type { DoorInput } from "../application/doorInput.ts";
import { getDoorActivity, listScanConflicts } from "../application/readDoorActivity.ts";
import { recordScan } from "../application/recordScan.ts";
import { undoCheckIn } from "../application/undoCheckIn.ts";
import { undoScan } from "../application/undoScan.ts";
import { uploadOfflineScans } from "../application/uploadOfflineScans.ts";
import { listGuests } from "../infrastructure/guestRepository.ts";

const params = idParamsSchema;
const outcomeResponse = buildResponseSchema(scanOutcomeSchema);
const activityResponse = buildResponseSchema(doorActivitySchema);
const guestResponse = buildResponseSchema(guestSchema);

const scanBodySchemasByUrl = {
  "/events/:id/scans": codeScanRequestSchema,
  "/events/:id/check-ins": manualScanRequestSchema,
  "/events/:id/extra-handovers": extraHandoverRequestSchema
};

export function registerCheckInRoutes(app: App, dependencies: Dependencies): void {
  const { database } = dependencies;

  async function requireDoorAccess(request: { user: User; params: { id: string } }): Promise<DoorInput> {
    await requireCrewAccess(database, request.user, request.params.id, "door");
    return { user: request.user, eventId: request.params.id };
  }

  for (const [url, body] of Object.entries(scanBodySchemasByUrl)) {
    app.post(
      url,
      { config: priorityAccess, schema: { params, body, response: outcomeResponse } },
      async (request) => {
        const door = await requireDoorAccess(request);
        return { data: await recordScan(dependencies, { ...door, request: request.body }) };
      }
    );
  }

  app.delete(
    "/events/:id/scans/:scanId",
    { schema: { params: scanParamsSchema, response: guestResponse } },
    async (request) => {
      const door = await requireDoorAccess(request);
      return { data: await undoScan(dependencies, { ...door, scanId: request.params.scanId }) };
    }
  );

  app.delete(
    "/events/:id/check-ins/:bookingId",
    { schema: { params: checkInParamsSchema, querystring: undoCheckInQuerySchema, response: guestResponse } },
    async (request) => {
      const door = await requireDoorAccess(request);
      const { bookingId } = request.params;
      return { data: await undoCheckIn(dependencies, { ...door, ...request.query, bookingId }) };
    }
  );

  app.post(
    "/events/:id/offline-scans",
    { schema: { params, body: scanUploadRequestSchema, response: activityResponse } },
    async (request) => {
      const door = await requireDoorAccess(request);
      return { data: await uploadOfflineScans(dependencies, { ...door, ...request.body }) };
    }
  );

  app.get(
    "/events/:id/guests",
    { schema: { params, querystring: pageQuerySchema, response: buildPageResponseSchema(guestSchema) } },
    async (request) => {
      const { eventId } = await requireDoorAccess(request);
      return listGuests(database, eventId, {
        ...request.query,
        includesPhone: request.user.role === "staff"
      });
    }
  );

  app.get(
    "/events/:id/door-activity",
    { schema: { params, response: activityResponse } },
    async (request) => {
      const { eventId } = await requireDoorAccess(request);
      return { data: await getDoorActivity(dependencies, eventId) };
    }
  );

  app.get(
    "/events/:id/scan-conflicts",
    {
      schema: { params, querystring: pageQuerySchema, response: buildPageResponseSchema(scanConflictSchema) }
    },
    async (request) => {
      const { eventId } = await requireDoorAccess(request);
      return listScanConflicts(dependencies, { ...request.query, eventId });
    }
  );
}
