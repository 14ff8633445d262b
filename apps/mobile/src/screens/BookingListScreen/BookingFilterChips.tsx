import type { BookingFilters } from "../../api/staffBookingsApi";
import { Row } from "../../components/ui/Row";
import { useFilterDefinitions } from "../../hooks/bookingList/useFilterDefinitions";
import { createStyles } from "../../theme/createStyles";
import { FilterChip } from "./FilterChip";

interface BookingFilterChipsProps {
  eventId: string;
  filters: BookingFilters;
  onChange: (filters: BookingFilters) => void;
}

export function BookingFilterChips({ eventId, filters, onChange }: BookingFilterChipsProps) {
  const styles = useStyles();
  const definitions = useFilterDefinitions(eventId).filter(
    ({ name, options }) => options.length > 0 || filters[name] !== undefined
  );

  return (
    <Row gap="sm" wrap style={styles.chips}>
      {definitions.map(({ name, label, options }) => (
        <FilterChip<string>
          key={name}
          label={label}
          options={options}
          value={filters[name]}
          onChange={(value) => onChange({ ...filters, [name]: value })}
        />
      ))}
    </Row>
  );
}

const useStyles = createStyles(() => ({
  // A chip's touch target is taller than the chip, which already separates the rows.
  chips: { rowGap: 0 }
}));
