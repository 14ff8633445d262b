import { getInstant, getLocalDate, getLocalTime } from "@rueda/shared/rules/eventTime";
import type { BusDeletionQuery, BusRoute, BusStop } from "@rueda/shared/schemas/bus";
import type { Event } from "@rueda/shared/schemas/events";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useCreateBusStopMutation, useUpdateBusStopMutation } from "../../api/busApi";
import { FormSheet } from "../../components/forms/FormSheet";
import { TextField } from "../../components/forms/TextField";
import { Banner } from "../../components/ui/Banner";
import { buildMarker } from "../../components/venue/buildMarker";
import { CoordinatesField } from "../../components/venue/CoordinatesField";
import { useVersionedForm } from "../../hooks/forms/useVersionedForm";
import { useRequestId } from "../../hooks/useRequestId";
import { formatCoordinates } from "../../i18n/formatCoordinates";
import { useFormatters } from "../../i18n/useFormatters";
import { DepartureFields } from "./DepartureFields";
import { stopFormSchema, type StopFormValues } from "./stopForm";
import { StopTimeWarning } from "./StopTimeWarning";
import type { DeletionTarget } from "./useBusDeletion";

interface StopSheetProps {
  event: Event;
  route: BusRoute;
  /** Undefined for a new stop. */
  stop?: BusStop;
  onDelete: (target: DeletionTarget, query: BusDeletionQuery) => Promise<void>;
  onClose: () => void;
}

export function StopSheet({ event, route, stop, onDelete, onClose }: StopSheetProps) {
  const { t } = useTranslation(["bus", "map"]);
  const { formatDayTime } = useFormatters();
  const requestId = useRequestId();
  const [createStop] = useCreateBusStopMutation();
  const [updateStop] = useUpdateBusStopMutation();
  const { startDate, timeZone } = event;
  const otherStops = route.stops.filter(({ id }) => id !== stop?.id);
  const referenceStop = stop ?? route.stops.at(-1);
  const { form, saveChanges, sendWithVersion, concurrentChanges } = useVersionedForm(
    stopFormSchema,
    {
      name: stop?.name ?? "",
      date: referenceStop ? getLocalDate(new Date(referenceStop.time), timeZone) : startDate,
      time: stop && getLocalTime(new Date(stop.time), timeZone),
      coordinates: stop && { lat: stop.lat, lng: stop.lng }
    },
    stop && {
      version: stop.version,
      displayValues: {
        [t("editor.stopName")]: stop.name,
        [t("editor.time")]: formatDayTime(stop.time, timeZone),
        [t("map:position.label")]: formatCoordinates(stop)
      }
    }
  );
  const [date, time] = useWatch({ control: form.control, name: ["date", "time"] });

  function saveStop(values: StopFormValues) {
    const instant = getInstant(values.date, values.time, timeZone);
    const fields = { name: values.name, time: instant.toISOString(), ...values.coordinates };
    if (!stop) return createStop({ routeId: route.id, body: { ...fields, id: requestId } }).unwrap();
    return saveChanges(values, ({ expectedVersion }) =>
      updateStop({ stopId: stop.id, body: { ...fields, expectedVersion } }).unwrap()
    );
  }

  return (
    <FormSheet
      form={form}
      concurrentChanges={concurrentChanges}
      title={t(stop ? "editor.editStop" : "editor.newStop")}
      subtitle={route.name}
      onSubmit={saveStop}
      deletion={
        stop && {
          label: t("editor.deleteStop"),
          title: t("editor.deleteTitle", { name: stop.name }),
          message: t("editor.deleteStopMessage"),
          onDelete: () => sendWithVersion((precondition) => onDelete({ route, stop }, precondition))
        }
      }
      onClose={onClose}
    >
      {stop && route.booked > 0 && <Banner tone="info" message={t("editor.passengerNotice")} />}
      <TextField control={form.control} name="name" label={t("editor.stopName")} />
      <DepartureFields control={form.control} dateName="date" timeName="time" />
      {time ? (
        <StopTimeWarning
          event={event}
          otherStops={otherStops}
          date={date}
          time={time}
          onChangeDate={(nextDate) => form.setValue("date", nextDate, { shouldDirty: true })}
        />
      ) : null}
      <CoordinatesField
        control={form.control}
        name="coordinates"
        kind="bus_stop"
        otherMarkers={otherStops.map((otherStop) => buildMarker("bus_stop", otherStop))}
      />
    </FormSheet>
  );
}
