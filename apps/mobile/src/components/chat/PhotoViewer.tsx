import { StatusBar } from "expo-status-bar";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { ChatMessage } from "../../store/chat/outboxSlice";
import { createStyles } from "../../theme/createStyles";
import { brandColors } from "../../theme/tokens";
import { FullScreenModal } from "../ui/FullScreenModal";
import { IconButton } from "../ui/IconButton";
import { Row } from "../ui/Row";
import { Stack } from "../ui/Stack";
import { Text } from "../ui/Text";
import { ZoomablePhoto } from "./ZoomablePhoto";

export function PhotoViewer({ message, onClose }: { message: ChatMessage; onClose: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <FullScreenModal onRequestClose={onClose}>
      <StatusBar style="light" />
      <View style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <Row padding="lg">
          <Text variant="heading" role="heading" numberOfLines={1} flex style={styles.text}>
            {message.senderName}
          </Text>
          <IconButton icon={X} variant="outlined" label={t("actions.close")} onPress={onClose} />
        </Row>
        <ZoomablePhoto photoUrl={message.photoUrl} />
        <Stack padding="xl">
          <Text align="center" numberOfLines={4} style={styles.text}>
            {message.text}
          </Text>
        </Stack>
      </View>
    </FullScreenModal>
  );
}

const useStyles = createStyles(() => ({
  viewer: { flex: 1, backgroundColor: brandColors.black },
  text: { color: brandColors.white }
}));
