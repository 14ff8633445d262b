import Languages from "lucide-react-native/icons/languages";
import { useTranslation } from "react-i18next";

import { useIsTranslationAvailable } from "../../api/translationsApi";
import { autoTranslationSet, selectIsAutoTranslated } from "../../chat/autoTranslationSlice";
import { useAppDispatch, useAppSelector } from "../../store/hooks";
import { IconButton } from "../IconButton";
import { ListGroup } from "../ListGroup";
import { BottomSheet } from "../sheets/BottomSheet";
import { useSheet } from "../sheets/useSheet";
import { SwitchRow } from "../SwitchRow";
import { Text } from "../Text";

export function AutoTranslationButton({ channel }: { channel: string }) {
  const { t } = useTranslation("chat");
  const dispatch = useAppDispatch();
  const isAvailable = useIsTranslationAvailable();
  const isAutoTranslated = useAppSelector((state) => selectIsAutoTranslated(state, channel));
  const { openSheet, sheetProps } = useSheet();
  if (!isAvailable) return null;

  return (
    <>
      <IconButton
        icon={Languages}
        variant={isAutoTranslated ? "primary" : "outlined"}
        label={t("translation.title")}
        isSelected={isAutoTranslated}
        onPress={openSheet}
      />
      <BottomSheet title={t("translation.title")} {...sheetProps}>
        <ListGroup>
          <SwitchRow
            title={t("translation.automatic")}
            subtitle={t("translation.automaticHint")}
            value={isAutoTranslated}
            onChange={(isEnabled) => dispatch(autoTranslationSet({ channel, isEnabled }))}
          />
        </ListGroup>
        <Text variant="caption" color="textMuted">
          {t("translation.manualHint")}
        </Text>
      </BottomSheet>
    </>
  );
}
