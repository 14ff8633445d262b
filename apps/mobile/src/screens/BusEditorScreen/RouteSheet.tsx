import type { BusDeletionQuery, BusRoute } from "@rueda/shared/schemas/bus";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useCreateBusRouteMutation, useUpdateBusRouteMutation } from "../../api/busApi";
import { FormSheet } from "../../components/forms/FormSheet";
import { IntegerField } from "../../components/forms/IntegerField";
import { MoneyField } from "../../components/forms/MoneyField";
import { TextField } from "../../components/forms/TextField";
import { useVersionedForm } from "../../hooks/forms/useVersionedForm";
import { useRequestId } from "../../hooks/useRequestId";
import { useFormatters } from "../../i18n/useFormatters";
import { routeFormSchema, type RouteFormValues } from "./routeForm";
import type { DeletionTarget } from "./useBusDeletion";

interface RouteSheetProps {
  eventId: string;
  /** Undefined for a new route. */
  route?: BusRoute;
  onDelete: (target: DeletionTarget, query: BusDeletionQuery) => Promise<void>;
  onClose: () => void;
}

export function RouteSheet({ eventId, route, onDelete, onClose }: RouteSheetProps) {
  const { t } = useTranslation("bus");
  const { formatAmountInput, formatPrice } = useFormatters();
  const id = useRequestId();
  const [createRoute] = useCreateBusRouteMutation();
  const [updateRoute] = useUpdateBusRouteMutation();
  const { name = "", seatCount = null, priceCents = 0, booked = 0 } = route ?? {};
  const { form, saveChanges, sendWithVersion, concurrentChanges } = useVersionedForm(
    routeFormSchema,
    { name, seatCount, priceCents: seatCount === null ? "" : formatAmountInput(priceCents) },
    route && {
      version: route.version,
      displayValues: {
        [t("editor.routeName")]: name,
        [t("editor.seatCount")]: seatCount?.toString() ?? t("editor.freeShuttle"),
        [t("editor.price")]: formatPrice(priceCents)
      }
    }
  );
  const hasSeats = useWatch({ control: form.control, name: "seatCount" }) !== null;

  function saveRoute(values: RouteFormValues) {
    if (!route) return createRoute({ eventId, body: { ...values, id } }).unwrap();
    return saveChanges(values, (body) => updateRoute({ routeId: route.id, body }).unwrap());
  }

  return (
    <FormSheet
      form={form}
      concurrentChanges={concurrentChanges}
      title={t(route ? "editor.editRoute" : "editor.newRoute")}
      onSubmit={saveRoute}
      deletion={
        route && {
          label: t("editor.deleteRoute"),
          title: t("editor.deleteTitle", { name }),
          message: t("editor.deleteRouteMessage"),
          onDelete: () => sendWithVersion((precondition) => onDelete({ route }, precondition))
        }
      }
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="name"
        label={t("editor.routeName")}
        hint={t("editor.routeNameHint")}
      />
      <IntegerField
        control={form.control}
        name="seatCount"
        label={t("editor.seatCount")}
        hint={booked > 0 ? t("editor.soldHint", { booked }) : t("editor.seatCountHint")}
        isOptional={booked === 0}
      />
      {hasSeats && (
        <MoneyField
          control={form.control}
          name="priceCents"
          label={t("editor.price")}
          hint={booked > 0 ? t("editor.priceHint") : undefined}
        />
      )}
    </FormSheet>
  );
}
