import {
  eventMoveQuerySchema,
  type CreateEventRequest,
  type Event,
  type EventMovePreview
} from "@rueda/shared/schemas/events";
import { pick } from "es-toolkit";

import { usePreviewEventMoveMutation } from "../../api/eventEditorApi";

const moveFieldNames = eventMoveQuerySchema.keyof().options;

/** `loadMovePreview` resolves to null when saving `values` would affect no booking, session or stop. */
export function useMovePreview(event: Event | undefined) {
  const [previewEventMove] = usePreviewEventMoveMutation();

  return async function loadMovePreview(values: CreateEventRequest): Promise<EventMovePreview | null> {
    if (!event || moveFieldNames.every((name) => values[name] === event[name])) return null;
    const preview = await previewEventMove({ ...pick(values, moveFieldNames), eventId: event.id }).unwrap();
    return preview.notifiedBookingCount + preview.movedSessionCount + preview.movedStopCount > 0
      ? preview
      : null;
  };
}
