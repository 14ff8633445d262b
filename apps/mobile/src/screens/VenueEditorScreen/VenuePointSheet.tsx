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
import { useZodForm } from "../../hooks/forms/useZodForm";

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
  const [createPoint] = useCreateVenuePointMutation();
  const [updatePoint] = useUpdateVenuePointMutation();
  const [deletePoint] = useDeleteVenuePointMutation();
  const form = useZodForm(formSchema, {
    kind: point?.kind ?? "class",
    name: point?.name ?? "",
    coordinates: point
  });
  const { field: kindField } = useController({ control: form.control, name: "kind" });

  function savePoint({ coordinates, ...fields }: z.output<typeof formSchema>) {
    const body = { ...fields, ...coordinates };
    return (point ? updatePoint({ pointId: point.id, body }) : createPoint({ eventId, body })).unwrap();
  }

  return (
    <FormSheet
      form={form}
      title={t(point ? "editor.edit" : "editor.new")}
      onSubmit={savePoint}
      deletion={
        point && {
          label: t("editor.delete"),
          title: t("editor.deleteTitle", { name: point.name }),
          message: t("editor.deleteMessage"),
          onDelete: () => deletePoint(point.id).unwrap()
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
