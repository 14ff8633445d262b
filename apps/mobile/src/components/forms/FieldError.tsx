import { useAnnouncement } from "../../hooks/useAnnouncement";
import { Text } from "../ui/Text";

/** `label` tells a screen reader which field `message` is about. */
export function FieldError({ label, message }: { label?: string; message: string | undefined }) {
  useAnnouncement(message && label, message);
  if (!message) return null;

  return (
    <Text variant="label" color="danger" role="alert">
      {message}
    </Text>
  );
}
