import { coordinatesSchema } from "@rueda/shared/schemas/coordinates";
import { venuePointKinds, venuePointFieldsSchema, type VenuePoint } from "@rueda/shared/schemas/venue";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { z } from "zod";
import {
  useCreateVenuePointMutation,
  useDeleteVenuePointMutation,
  useUpdateVenuePointMutation
} from "../../api/venueApi";
import { FormSheet } from "../../components/forms/FormSheet";
import { TextField } from "../../components/forms/TextField";
import { SegmentedControl } from "../../components/ui/SegmentedControl";
import { CoordinatesField } from "../../components/venue/CoordinatesField";
import type { MapMarker } from "../../device/types/map";
import { useVersionedForm } from "../../hooks/forms/useVersionedForm";
import { useRequestId } from "../../hooks/useRequestId";
import { formatCoordinates } from "../../i18n/formatCoordinates";

const formSchema = venuePointFieldsSchema
  .pick({ kind: true, name: true })
  .extend({ coordinates: coordinatesSchema });

interface VenuePointSheetProps {
  eventId: string;
  /** Undefined for a new point. */
  point?: VenuePoint;
  otherMarkers: MapMarker[];
  onClose: () => void;
}

export function VenuePointSheet({ eventId, point, otherMarkers, onClose }: VenuePointSheetProps) {
  const { t } = useTranslation("map");
  const id = useRequestId();
  const [createPoint] = useCreateVenuePointMutation();
  const [updatePoint] = useUpdateVenuePointMutation();
  const [deletePoint] = useDeleteVenuePointMutation();
  const { form, saveChanges, sendWithVersion, concurrentChanges } = useVersionedForm(
    formSchema,
    {
      kind: point?.kind ?? "class",
      name: point?.name ?? "",
      coordinates: point && { lat: point.lat, lng: point.lng }
    },
    point && {
      version: point.version,
      displayValues: {
        [t("editor.name")]: `${point.name} (${t(`kinds.${point.kind}`)})`,
        [t("position.label")]: formatCoordinates(point)
      }
    }
  );
  const { field: kindField } = useController({ control: form.control, name: "kind" });

  function savePoint(values: z.output<typeof formSchema>) {
    const fields = { kind: values.kind, name: values.name, ...values.coordinates };
    if (!point) return createPoint({ eventId, body: { ...fields, id } }).unwrap();
    return saveChanges(values, ({ expectedVersion }) =>
      updatePoint({ pointId: point.id, body: { ...fields, expectedVersion } }).unwrap()
    );
  }

  return (
    <FormSheet
      form={form}
      concurrentChanges={concurrentChanges}
      title={t(point ? "editor.edit" : "editor.new")}
      onSubmit={savePoint}
      deletion={
        point && {
          label: t("editor.delete"),
          title: t("editor.deleteTitle", { name: point.name }),
          message: t("editor.deleteMessage"),
          onDelete: () =>
            sendWithVersion((precondition) => deletePoint({ ...precondition, pointId: point.id }).unwrap())
        }
      }
      onClose={onClose}
    >
      <SegmentedControl
        options={venuePointKinds.map((kind) => ({ value: kind, label: t(`kinds.${kind}`) }))}
        value={kindField.value}
        onChange={kindField.onChange}
      />
      <TextField control={form.control} name="name" label={t("editor.name")} />
      <CoordinatesField
        control={form.control}
        name="coordinates"
        kind={kindField.value}
        otherMarkers={otherMarkers}
      />
    </FormSheet>
  );
}
