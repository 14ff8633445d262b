import { busRouteFieldsSchema, type BusRoute } from "@rueda/shared/schemas/bus";
import { useTranslation } from "react-i18next";
import {
  useCreateBusRouteMutation,
  useDeleteBusRouteMutation,
  useRenameBusRouteMutation
} from "../../api/busApi";
import { FormSheet } from "../../components/forms/FormSheet";
import { TextField } from "../../components/forms/TextField";
import { useVersionedForm } from "../../hooks/forms/useVersionedForm";
import { useRequestId } from "../../hooks/useRequestId";

interface RouteSheetProps {
  eventId: string;
  /** Undefined for a new route. */
  route?: BusRoute;
  onClose: () => void;
}

export function RouteSheet({ eventId, route, onClose }: RouteSheetProps) {
  const { t } = useTranslation("bus");
  const id = useRequestId();
  const [createRoute] = useCreateBusRouteMutation();
  const [renameRoute] = useRenameBusRouteMutation();
  const [deleteRoute] = useDeleteBusRouteMutation();
  const { form, saveChanges, concurrentChanges } = useVersionedForm(
    busRouteFieldsSchema,
    { name: route?.name ?? "" },
    route && { version: route.version, displayValues: { [t("editor.routeName")]: route.name } }
  );

  function saveRoute(fields: Pick<BusRoute, "name">) {
    if (!route) return createRoute({ eventId, body: { ...fields, id } }).unwrap();
    return saveChanges(fields, ({ expectedVersion }) =>
      renameRoute({ routeId: route.id, body: { ...fields, expectedVersion } }).unwrap()
    );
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
          title: t("editor.deleteTitle", { name: route.name }),
          message: t("editor.deleteRouteMessage"),
          onDelete: () => deleteRoute(route.id).unwrap()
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
    </FormSheet>
  );
}
