import { busDeletionQuerySchema, type BusDeletionQuery, type BusRoute } from "@rueda/shared/schemas/bus";
import { useTranslation } from "react-i18next";

import { FormSheet } from "../../components/forms/FormSheet";
import { SelectField } from "../../components/forms/SelectField";
import { BottomSheet } from "../../components/sheets/BottomSheet";
import { Banner } from "../../components/ui/Banner";
import { Text } from "../../components/ui/Text";
import { useZodForm } from "../../hooks/forms/useZodForm";
import { useToast } from "../../hooks/useToast";
import { useFormatters } from "../../i18n/useFormatters";
import type { BlockedDeletion } from "./useBusDeletion";

const moveFormSchema = busDeletionQuerySchema.required({ replacementStopId: true });

interface MovePassengersSheetProps {
  deletion: BlockedDeletion;
  routes: BusRoute[];
  timeZone: string;
  onDelete: (query: BusDeletionQuery) => Promise<unknown>;
  onClose: () => void;
}

/** The remaining stops of the passengers' own route, and those of each route with enough free seats. */
function listReplacementStops(routes: BusRoute[], deletion: BlockedDeletion) {
  return routes
    .filter(({ id, seatCount, booked }) =>
      id === deletion.route.id
        ? deletion.stop !== undefined
        : (seatCount ?? 0) - booked >= deletion.passengerCount
    )
    .flatMap((route) => route.stops.map((stop) => ({ ...stop, routeName: route.name })))
    .filter((stop) => stop.id !== deletion.stop?.id);
}

export function MovePassengersSheet({
  deletion,
  routes,
  timeZone,
  onDelete,
  onClose
}: MovePassengersSheetProps) {
  const { t } = useTranslation("bus");
  const { formatDayTime } = useFormatters();
  const { showToast } = useToast();
  const deletedRecord = deletion.stop ?? deletion.route;
  const form = useZodForm(moveFormSchema, { expectedVersion: deletedRecord.version });
  const { isDirty } = form.formState;
  const sheetProps = { title: t("move.title"), subtitle: deletedRecord.name, onClose };
  const options = listReplacementStops(routes, deletion).map(({ id, name, routeName, time }) => ({
    value: id,
    label: `${name} · ${routeName}`,
    description: formatDayTime(time, timeZone)
  }));

  async function movePassengers(query: BusDeletionQuery) {
    await onDelete(query);
    showToast(t("move.done"));
  }

  // After a selection the form stays, so that it can show the refusal for a bus that has just filled up.
  if (options.length === 0 && !isDirty) {
    return (
      <BottomSheet isVisible {...sheetProps}>
        <Banner tone="accent" message={t("move.noStop")} />
      </BottomSheet>
    );
  }

  return (
    <FormSheet
      form={form}
      submitLabel={t("move.submit")}
      isDestructive
      onSubmit={movePassengers}
      {...sheetProps}
    >
      <Text color="textMuted">{t("move.description", { passengerCount: deletion.passengerCount })}</Text>
      <SelectField control={form.control} name="replacementStopId" label={t("move.stop")} options={options} />
    </FormSheet>
  );
}
