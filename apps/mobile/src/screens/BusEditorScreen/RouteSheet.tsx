import { busRouteFieldsSchema, type BusRoute, type CreateBusRouteRequest } from "@rueda/shared/schemas/bus";
import { useTranslation } from "react-i18next";
import {
  useCreateBusRouteMutation,
  useDeleteBusRouteMutation,
  useRenameBusRouteMutation
} from "../../api/busApi";
import { FormSheet } from "../../components/forms/FormSheet";
import { TextField } from "../../components/forms/TextField";
import { useZodForm } from "../../hooks/forms/useZodForm";

interface RouteSheetProps {
  eventId: string;
  /** Undefined for a new route. */
  route?: BusRoute;
  onClose: () => void;
}

export function RouteSheet({ eventId, route, onClose }: RouteSheetProps) {
  const { t } = useTranslation("bus");
  const [createRoute] = useCreateBusRouteMutation();
  const [renameRoute] = useRenameBusRouteMutation();
  const [deleteRoute] = useDeleteBusRouteMutation();
  const form = useZodForm(busRouteFieldsSchema, { name: route?.name ?? "" });

  function saveRoute(body: CreateBusRouteRequest) {
    return route
      ? renameRoute({ routeId: route.id, body }).unwrap()
      : createRoute({ eventId, body }).unwrap();
  }

  return (
    <FormSheet
      form={form}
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
