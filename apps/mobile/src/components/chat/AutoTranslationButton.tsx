import Check from "lucide-react-native/icons/check";
import Languages from "lucide-react-native/icons/languages";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useIsTranslationAvailable } from "../../api/translationsApi";
import { useSheet } from "../../hooks/sheets/useSheet";
import { useAppDispatch, useAppSelector } from "../../hooks/useAppStore";
import { autoTranslationSet, selectIsAutoTranslated } from "../../store/chat/autoTranslationSlice";
import { createStyles } from "../../theme/createStyles";
import { radii } from "../../theme/tokens";
import { BottomSheet } from "../sheets/BottomSheet";
import { Icon } from "../ui/Icon";
import { IconButton } from "../ui/IconButton";
import { ListGroup } from "../ui/ListGroup";
import { SwitchRow } from "../ui/SwitchRow";
import { Text } from "../ui/Text";

export function AutoTranslationButton({ channel }: { channel: string }) {
  const { t } = useTranslation("chat");
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const isAvailable = useIsTranslationAvailable();
  const isAutoTranslated = useAppSelector((state) => selectIsAutoTranslated(state, channel));
  const { openSheet, sheetProps } = useSheet();
  if (!isAvailable) return null;

  return (
    <>
      <View>
        <IconButton
          icon={Languages}
          variant="outlined"
          label={t("translation.title")}
          isSelected={isAutoTranslated}
          onPress={openSheet}
        />
        {isAutoTranslated && (
          <View style={styles.mark}>
            <Icon icon={Check} color="onAccent" size={12} />
          </View>
        )}
      </View>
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

const useStyles = createStyles(({ colors }) => ({
  mark: {
    position: "absolute",
    right: -2,
    bottom: -2,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
    pointerEvents: "none"
  }
}));
