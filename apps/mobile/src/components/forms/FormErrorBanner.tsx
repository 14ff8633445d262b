import { ScrollView } from "react-native";

import type { DisplayValues } from "../../hooks/forms/useVersionedForm";
import { useErrorMessage } from "../../i18n/useErrorMessage";
import { createStyles } from "../../theme/createStyles";
import { Banner } from "../ui/Banner";

interface FormErrorBannerProps {
  error: unknown;
  /** From `useVersionedForm`. */
  concurrentChanges?: DisplayValues;
}

/** The error of a failed save, followed by the values that another user has changed. */
export function FormErrorBanner({ error, concurrentChanges = {} }: FormErrorBannerProps) {
  const styles = useStyles();
  const getErrorMessage = useErrorMessage();
  if (!error) return null;

  const changeLines = Object.entries(concurrentChanges).map(([label, text]) => `• ${label}: ${text || "—"}`);
  return (
    <ScrollView style={styles.container}>
      <Banner tone="danger" message={[getErrorMessage(error), ...changeLines].join("\n")} />
    </ScrollView>
  );
}

// A long value scrolls, so that it cannot push the submit button off the screen.
const useStyles = createStyles(() => ({ container: { flexGrow: 0, maxHeight: 200 } }));
