import type { CreditBooking } from "@rueda/shared/schemas/bankStatements";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useSearchCreditBookingsQuery } from "../../api/bankStatementsApi";
import { BottomSheet } from "../../components/sheets/BottomSheet";
import { QueryView } from "../../components/ui/query/QueryView";
import { SearchField } from "../../components/ui/SearchField";
import { Stack } from "../../components/ui/Stack";
import { Text } from "../../components/ui/Text";
import { useDebouncedValue } from "../../hooks/useDebouncedValue";
import { createStyles } from "../../theme/createStyles";
import { CreditBookingRow } from "./CreditBookingRow";

interface BookingPickerSheetProps {
  title: string;
  subtitle: string;
  excludedIds: string[];
  onSelect: (booking: CreditBooking) => void;
  onClose: () => void;
}

/** Searches the bookings of every event. It is open while mounted. */
export function BookingPickerSheet({ excludedIds, onSelect, ...sheetProps }: BookingPickerSheetProps) {
  const { t } = useTranslation(["bankStatements", "common"]);
  const styles = useStyles();
  const [searchText, setSearchText] = useState("");
  const bookingsQuery = useSearchCreditBookingsQuery(useDebouncedValue(searchText.trim()));

  function renderBookings(allBookings: CreditBooking[]) {
    const bookings = allBookings.filter(({ id }) => !excludedIds.includes(id));
    if (bookings.length === 0) return <Text color="textMuted">{t("common:form.noMatches")}</Text>;
    return bookings.map((booking) => (
      <CreditBookingRow key={booking.id} booking={booking} onPress={() => onSelect(booking)} />
    ));
  }

  return (
    <BottomSheet {...sheetProps} isVisible>
      <SearchField value={searchText} onChangeText={setSearchText} placeholder={t("assign.search")} />
      <Stack gap="none" style={styles.results}>
        <QueryView query={bookingsQuery}>{renderBookings}</QueryView>
      </Stack>
    </BottomSheet>
  );
}

// The minimum height keeps the search field in position while the results change.
const useStyles = createStyles(() => ({ results: { minHeight: 320 } }));
