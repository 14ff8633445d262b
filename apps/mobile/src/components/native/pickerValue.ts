import { format } from "date-fns/format";
import { parse } from "date-fns/parse";
import type { DateTimePickerProps } from "../../device/types/dateTimePicker";

type PickerMode = DateTimePickerProps["mode"];

const PATTERNS = { date: "yyyy-MM-dd", time: "HH:mm" };
/** A day without a daylight saving transition, so that every time exists on it. */
const REFERENCE_DATE = new Date(2026, 0, 15);

export function parsePickerValue(value: string, mode: PickerMode): Date {
  return parse(value, PATTERNS[mode], REFERENCE_DATE);
}

export function formatPickerValue(date: Date, mode: PickerMode): string {
  return format(date, PATTERNS[mode]);
}

export function parseDateLimits({ minimumDate, maximumDate }: DateTimePickerProps) {
  return {
    minimumDate: minimumDate ? parsePickerValue(minimumDate, "date") : undefined,
    maximumDate: maximumDate ? parsePickerValue(maximumDate, "date") : undefined
  };
}
