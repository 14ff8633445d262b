import type { ProgrammeSession } from "@rueda/shared/schemas/programme";
import Star from "lucide-react-native/icons/star";
import { useTranslation } from "react-i18next";

import { useRequestPushPermissionMutation } from "../../api/pushApi";
import { Touchable } from "../../components/ui/Touchable";
import { useDeviceServices } from "../../device/DeviceServicesProvider";
import { useAppDispatch } from "../../hooks/useAppStore";
import { favouriteChanged } from "../../store/programme/favouriteChangesSlice";
import { createStyles } from "../../theme/createStyles";
import { sizes, spacing } from "../../theme/tokens";
import { useTheme } from "../../theme/useTheme";

export function FavouriteButton({
  session,
  isFavourite
}: {
  session: ProgrammeSession;
  isFavourite: boolean;
}) {
  const { t } = useTranslation("programme");
  const { colors } = useTheme();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { haptics, notifications } = useDeviceServices();
  const [requestPermission] = useRequestPushPermissionMutation();

  async function toggleFavourite() {
    haptics.playFeedback("selection");
    dispatch(
      favouriteChanged({ eventId: session.eventId, sessionId: session.id, isFavourite: !isFavourite })
    );
    if (!isFavourite && (await notifications.getPermission()) === "undetermined") await requestPermission();
  }

  return (
    <Touchable
      aria-label={t("favourite", { title: session.title })}
      aria-selected={isFavourite}
      onPress={() => void toggleFavourite()}
      style={styles.button}
    >
      <Star
        color={isFavourite ? colors.accentText : colors.textMuted}
        fill={isFavourite ? colors.accent : "none"}
      />
    </Touchable>
  );
}

const useStyles = createStyles(() => ({
  // The touch target extends into the card's padding.
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    margin: -spacing.md,
    alignItems: "center",
    justifyContent: "center"
  }
}));
