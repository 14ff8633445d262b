import { getInstant, getLocalDate, getLocalTime } from "@rueda/shared/rules/eventTime";
import { busStopFieldsSchema, type BusRoute, type BusStop } from "@rueda/shared/schemas/bus";
import { coordinatesSchema } from "@rueda/shared/schemas/coordinates";
import type { Event } from "@rueda/shared/schemas/events";
import { dateSchema } from "@rueda/shared/schemas/fields";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import {
  useCreateBusStopMutation,
  useDeleteBusStopMutation,
  useUpdateBusStopMutation
} from "../../api/busApi";
import { DateTimeField } from "../../components/forms/DateTimeField";
import { FormSheet } from "../../components/forms/FormSheet";
import { TextField } from "../../components/forms/TextField";
import { Row } from "../../components/ui/Row";
import { Stack } from "../../components/ui/Stack";
import { buildMarker } from "../../components/venue/buildMarker";
import { CoordinatesField } from "../../components/venue/CoordinatesField";
import { useZodForm } from "../../hooks/forms/useZodForm";

const formSchema = busStopFieldsSchema
  .pick({ name: true })
  .extend({ date: dateSchema, time: z.iso.time(), coordinates: coordinatesSchema });

interface StopSheetProps {
  event: Event;
  route: BusRoute;
  /** Undefined for a new stop. */
  stop?: BusStop;
  onClose: () => void;
}

export function StopSheet({ event: { startDate, timeZone }, route, stop, onClose }: StopSheetProps) {
  const { t } = useTranslation("bus");
  const [createStop] = useCreateBusStopMutation();
  const [updateStop] = useUpdateBusStopMutation();
  const [deleteStop] = useDeleteBusStopMutation();
  const otherStops = route.stops.filter(({ id }) => id !== stop?.id);
  const referenceStop = stop ?? route.stops.at(-1);
  const form = useZodForm(formSchema, {
    name: stop?.name ?? "",
    date: referenceStop ? getLocalDate(new Date(referenceStop.time), timeZone) : startDate,
    time: stop && getLocalTime(new Date(stop.time), timeZone),
    coordinates: stop
  });

  function saveStop({ name, date, time, coordinates }: z.output<typeof formSchema>) {
    const body = { name, time: getInstant(date, time, timeZone).toISOString(), ...coordinates };
    return (stop ? updateStop({ stopId: stop.id, body }) : createStop({ routeId: route.id, body })).unwrap();
  }

  return (
    <FormSheet
      form={form}
      title={t(stop ? "editor.editStop" : "editor.newStop")}
      subtitle={route.name}
      onSubmit={saveStop}
      deletion={
        stop && {
          label: t("editor.deleteStop"),
          title: t("editor.deleteTitle", { name: stop.name }),
          message: t("editor.deleteStopMessage"),
          onDelete: () => deleteStop(stop.id).unwrap()
        }
      }
      onClose={onClose}
    >
      <TextField control={form.control} name="name" label={t("editor.stopName")} />
      <Row align="flex-start">
        <Stack flex>
          <DateTimeField control={form.control} name="date" mode="date" label={t("editor.date")} />
        </Stack>
        <Stack flex>
          <DateTimeField control={form.control} name="time" mode="time" label={t("editor.time")} />
        </Stack>
      </Row>
      <CoordinatesField
        control={form.control}
        name="coordinates"
        kind="bus_stop"
        otherMarkers={otherStops.map((otherStop) => buildMarker("bus_stop", otherStop))}
      />
    </FormSheet>
  );
}
