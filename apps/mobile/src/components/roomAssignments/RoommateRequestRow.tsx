import { isBookingActive } from "@rueda/shared/rules/bookingBalance";
import type { Booking } from "@rueda/shared/schemas/bookings";
import { roommateRequestSchema, type RoommateRequest } from "@rueda/shared/schemas/roomAssignments";
import BedDouble from "lucide-react-native/icons/bed-double";
import { useTranslation } from "react-i18next";

import { useGetRoomAssignmentQuery, useRequestRoommateMutation } from "../../api/roomAssignmentsApi";
import { useVersionedForm } from "../../hooks/forms/useVersionedForm";
import { useSheet } from "../../hooks/sheets/useSheet";
import { otherNameInputProps } from "../bookingForm/ItemSections";
import { FormSheet } from "../forms/FormSheet";
import { TextField } from "../forms/TextField";
import { Banner } from "../ui/Banner";
import { ListGroup } from "../ui/ListGroup";
import { ListRow } from "../ui/ListRow";

function RoommateRequestSheet({ booking, onClose }: { booking: Booking; onClose: () => void }) {
  const { t } = useTranslation(["rooms", "booking"]);
  const [requestRoommate] = useRequestRoommateMutation();
  const confirmedNames = useGetRoomAssignmentQuery(booking.id).currentData?.roommateName;
  const label = t("booking:items.roommate");
  const roommateName = booking.roommateName ?? "";
  const { form, saveChanges, concurrentChanges } = useVersionedForm(
    roommateRequestSchema,
    { roommateName },
    { version: booking.version, displayValues: { [label]: roommateName } }
  );

  function saveRequest(values: RoommateRequest) {
    return saveChanges(values, ({ expectedVersion }) =>
      requestRoommate({ ...values, bookingId: booking.id, expectedVersion }).unwrap()
    );
  }

  return (
    <FormSheet
      form={form}
      title={t("request.add")}
      concurrentChanges={concurrentChanges}
      onSubmit={saveRequest}
      onClose={onClose}
    >
      {confirmedNames ? <Banner message={t("request.alreadySharing", { name: confirmedNames })} /> : null}
      <TextField
        control={form.control}
        name="roommateName"
        label={label}
        hint={t("request.hint")}
        isOptional
        autoFocus
        {...otherNameInputProps}
      />
    </FormSheet>
  );
}

/** Renders nothing unless the booking is an active one for a shared room. */
export function RoommateRequestRow({ booking }: { booking: Booking }) {
  const { t } = useTranslation("rooms");
  const { openSheet, closeSheet, sheetProps } = useSheet();
  if (
    booking.roomType !== "shared_double" ||
    !isBookingActive(booking) ||
    booking.event.status === "finished"
  )
    return null;

  return (
    <>
      <ListGroup>
        <ListRow
          icon={BedDouble}
          title={t(booking.roommateName ? "request.change" : "request.add")}
          onPress={openSheet}
        />
      </ListGroup>
      {sheetProps.isVisible && <RoommateRequestSheet booking={booking} onClose={closeSheet} />}
    </>
  );
}
