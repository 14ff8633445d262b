import { bookingFilters, bookingStatuses } from "@rueda/shared/schemas/bookings";
import type { RoomOption } from "@rueda/shared/schemas/events";
import { useTranslation } from "react-i18next";

import type { BookingFilters } from "../../api/staffBookingsApi";
import { Row } from "../../components/ui/Row";
import { useOptionFormatter } from "../../hooks/bookings/useOptionFormatter";
import { useFormatters } from "../../i18n/useFormatters";
import { FilterChip } from "./FilterChip";

interface BookingFilterChipsProps {
  roomOptions: RoomOption[];
  filters: BookingFilters;
  onChange: (filters: BookingFilters) => void;
}

export function BookingFilterChips({ roomOptions, filters, onChange }: BookingFilterChipsProps) {
  const { t } = useTranslation(["manage", "booking"]);
  const formatOptionName = useOptionFormatter();
  const { formatPrice } = useFormatters();

  return (
    <Row gap="sm" wrap>
      <FilterChip
        label={t("bookingList.filter")}
        options={bookingFilters.map((value) => ({ value, label: t(`filters.${value}`) }))}
        value={filters.filter}
        onChange={(filter) => onChange({ ...filters, filter })}
      />
      <FilterChip
        label={t("bookingList.status")}
        options={bookingStatuses.map((value) => ({ value, label: t(`booking:statuses.${value}`) }))}
        value={filters.status}
        onChange={(status) => onChange({ ...filters, status })}
      />
      <FilterChip
        label={t("bookingList.room")}
        options={roomOptions.map((option) => ({
          value: option.id,
          label: formatOptionName(option),
          description: formatPrice(option.priceCents)
        }))}
        value={filters.roomOptionId}
        onChange={(roomOptionId) => onChange({ ...filters, roomOptionId })}
      />
    </Row>
  );
}
