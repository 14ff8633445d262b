import { useTranslation } from "react-i18next";

import { useAppSelector } from "../../../hooks/useAppStore";
import { selectHasWriteFailed } from "../../../store/persistence/storageStatusSlice";
import { createStyles } from "../../../theme/createStyles";
import { Stack } from "../Stack";
import { Text } from "../Text";

export function StorageFailureBanner() {
  const { t } = useTranslation();
  const hasWriteFailed = useAppSelector(selectHasWriteFailed);
  const styles = useStyles();
  if (!hasWriteFailed) return null;

  return (
    <Stack padding="md" style={styles.banner}>
      <Text variant="label" color="danger" align="center">
        {t("storageFailed")}
      </Text>
    </Stack>
  );
}

const useStyles = createStyles(({ colors }) => ({ banner: { backgroundColor: colors.dangerSoft } }));
