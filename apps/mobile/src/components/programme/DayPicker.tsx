import { useFormatters } from "../../i18n/useFormatters";
import { ChipRow } from "../ui/ChipRow";
import { SegmentedControl } from "../ui/SegmentedControl";

/** A longer event scrolls its days instead. */
const MAX_SEGMENT_COUNT = 4;

interface DayPickerProps {
  days: string[];
  value: string;
  onChange: (day: string) => void;
}

export function DayPicker({ days, ...choiceProps }: DayPickerProps) {
  const { formatDay } = useFormatters();
  if (days.length === 0) return null;

  const Picker = days.length > MAX_SEGMENT_COUNT ? ChipRow : SegmentedControl;
  return <Picker options={days.map((value) => ({ value, label: formatDay(value) }))} {...choiceProps} />;
}
