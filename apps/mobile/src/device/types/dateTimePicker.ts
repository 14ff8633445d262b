/**
 * A modal picker that is open while it is mounted. Values are wall-clock strings, so the device's time
 * zone never affects them: `YYYY-MM-DD` in `date` mode and `HH:mm` in `time` mode.
 */
export interface DateTimePickerProps {
  mode: "date" | "time";
  title: string;
  /** The initial selection. */
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}
