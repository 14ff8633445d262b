import {
  boardingOutcomeSchema,
  boardingParamsSchema,
  boardingUploadRequestSchema,
  passengerSchema
} from "@rueda/shared/schemas/boarding";
import { codeScanRequestSchema, manualScanRequestSchema } from "@rueda/shared/schemas/checkIn";
import { idParamsSchema } from "@rueda/shared/schemas/fields";

import type { Dependencies } from "../../../dependencies.ts";
import { buildResponseSchema, priorityAccess, type App } from "../../../http/routing.ts";
import { requireCrewAccess, requireEvent } from "../../events/index.ts";
import { requireBoardingAccess } from "../application/boardingAccess.ts";
import { recordBoarding, uploadOfflineBoardings } from "../application/recordBoarding.ts";
import { undoBoarding } from "../application/undoBoarding.ts";
import { listEventPassengers, listRoutePassengers } from "../infrastructure/passengerRepository.ts";

const params = idParamsSchema;
const passengersResponse = buildResponseSchema(passengerSchema.array());

const boardingBodySchemasByUrl = {
  "/bus-routes/:id/boardings": codeScanRequestSchema,
  "/bus-routes/:id/manual-boardings": manualScanRequestSchema
};

export function registerBoardingRoutes(app: App, dependencies: Dependencies): void {
  const { database } = dependencies;

  app.get("/events/:id/passengers", { schema: { params, response: passengersResponse } }, async (request) => {
    await requireCrewAccess(database, request.user, request.params.id, "bus");
    const event = await requireEvent(database, request.params.id);
    return { data: await listEventPassengers(database, event.id) };
  });

  app.get(
    "/bus-routes/:id/passengers",
    { schema: { params, response: passengersResponse } },
    async (request) => {
      const { routeId } = await requireBoardingAccess(database, request.user, request.params.id);
      return { data: await listRoutePassengers(database, routeId) };
    }
  );

  for (const [url, body] of Object.entries(boardingBodySchemasByUrl)) {
    const schema = { params, body, response: buildResponseSchema(boardingOutcomeSchema) };
    app.post(url, { config: priorityAccess, schema }, async (request) => {
      const input = await requireBoardingAccess(database, request.user, request.params.id);
      return { data: await recordBoarding(dependencies, input, request.body) };
    });
  }

  app.post(
    "/bus-routes/:id/offline-boardings",
    { schema: { params, body: boardingUploadRequestSchema, response: passengersResponse } },
    async (request) => {
      const input = await requireBoardingAccess(database, request.user, request.params.id);
      return { data: await uploadOfflineBoardings(dependencies, input, request.body) };
    }
  );

  app.delete(
    "/bus-routes/:id/boardings/:boardingId",
    { schema: { params: boardingParamsSchema, response: buildResponseSchema(passengerSchema) } },
    async (request) => {
      const input = await requireBoardingAccess(database, request.user, request.params.id);
      return { data: await undoBoarding(dependencies, input, request.params.boardingId) };
    }
  );
}
