import type { Coordinates } from "@rueda/shared/schemas/coordinates";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import { useState } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { MapMarker, MapMarkerKind } from "../../device/types/map";
import { useLocationRequest } from "../../hooks/locations/useLocationRequest";
import { FieldLayout } from "../forms/FieldLayout";
import type { FieldProps } from "../forms/FieldProps";
import { LocationFailureBanner } from "../locations/LocationFailureBanner";
import { Button } from "../ui/Button";
import { MapPanel } from "./MapPanel";

const MAP_HEIGHT = 240;
const DRAFT_MARKER_ID = "draft";

interface CoordinatesFieldProps<Values extends FieldValues, Output> extends Pick<
  FieldProps<Values, Output>,
  "control" | "name"
> {
  kind: MapMarkerKind;
  /** Shown for orientation. */
  otherMarkers: MapMarker[];
}

/** The form value is `{ lat, lng }`, set by a press on the map or from the phone's position. */
export function CoordinatesField<Values extends FieldValues, Output>({
  control,
  name,
  kind,
  otherMarkers
}: CoordinatesFieldProps<Values, Output>) {
  const { t } = useTranslation("map");
  const { field, fieldState } = useController({ control, name });
  const { failure, requestPosition } = useLocationRequest();
  // The camera moves to an existing position and to each position fix, but not to a press.
  const [hasInitialValue] = useState(field.value !== undefined);
  const [fixCount, setFixCount] = useState(0);
  const coordinates: Coordinates | undefined = field.value;
  const draftMarkers = coordinates
    ? [{ ...coordinates, id: DRAFT_MARKER_ID, kind, label: t("position.here") }]
    : [];

  async function applyCurrentPosition() {
    const position = await requestPosition();
    if (!position) return;
    field.onChange(position);
    setFixCount(fixCount + 1);
  }

  return (
    <>
      <FieldLayout
        label={t("position.label")}
        hint={t("position.hint")}
        errorMessage={fieldState.invalid ? t("position.required") : undefined}
      >
        <MapPanel
          key={fixCount}
          height={MAP_HEIGHT}
          markers={[...otherMarkers, ...draftMarkers]}
          selectedMarkerId={hasInitialValue || fixCount > 0 ? DRAFT_MARKER_ID : null}
          onPressMap={field.onChange}
        />
      </FieldLayout>
      <Button
        variant="secondary"
        icon={LocateFixed}
        label={t("position.useCurrent")}
        onPress={applyCurrentPosition}
      />
      <LocationFailureBanner failure={failure} />
    </>
  );
}
