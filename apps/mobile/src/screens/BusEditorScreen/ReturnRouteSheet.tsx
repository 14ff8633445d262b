import { getInstant } from "@rueda/shared/rules/eventTime";
import type { BusRoute } from "@rueda/shared/schemas/bus";
import type { Event } from "@rueda/shared/schemas/events";
import { useTranslation } from "react-i18next";
import type { z } from "zod";

import { useCreateReturnRouteMutation } from "../../api/busApi";
import { FormSheet } from "../../components/forms/FormSheet";
import { TextField } from "../../components/forms/TextField";
import { Text } from "../../components/ui/Text";
import { useZodForm } from "../../hooks/forms/useZodForm";
import { useRequestId } from "../../hooks/useRequestId";
import { useToast } from "../../hooks/useToast";
import { DepartureFields } from "./DepartureFields";
import { stopFormSchema } from "./stopForm";

const returnFormSchema = stopFormSchema.omit({ coordinates: true });

interface ReturnRouteSheetProps {
  event: Event;
  outboundRoute: BusRoute;
  onClose: () => void;
}

export function ReturnRouteSheet({ event, outboundRoute, onClose }: ReturnRouteSheetProps) {
  const { t } = useTranslation("bus");
  const { showToast } = useToast();
  const id = useRequestId();
  const [createReturnRoute] = useCreateReturnRouteMutation();
  const form = useZodForm(returnFormSchema, {
    name: t("returnRoute.defaultName", { name: outboundRoute.name }),
    date: event.endDate
  });

  async function saveRoute({ name, date, time }: z.infer<typeof returnFormSchema>) {
    const departureTime = getInstant(date, time, event.timeZone).toISOString();
    await createReturnRoute({ routeId: outboundRoute.id, body: { id, name, departureTime } }).unwrap();
    showToast(t("returnRoute.created"));
  }

  return (
    <FormSheet
      form={form}
      title={t("returnRoute.title")}
      submitLabel={t("returnRoute.submit")}
      onSubmit={saveRoute}
      onClose={onClose}
    >
      <Text color="textMuted">
        {t("returnRoute.description", { stopName: outboundRoute.stops.at(-1)?.name })}
      </Text>
      <TextField control={form.control} name="name" label={t("editor.routeName")} />
      <DepartureFields control={form.control} dateName="date" timeName="time" />
    </FormSheet>
  );
}
