import { Text } from "../ui/Text";

export function FieldError({ message }: { message: string | undefined }) {
  if (!message) return null;

  return (
    <Text variant="label" color="danger" role="alert" aria-live="polite">
      {message}
    </Text>
  );
}
