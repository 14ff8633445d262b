import { noop } from "es-toolkit";
import { Pressable } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { SheetProps } from "../../hooks/sheets/useSheet";
import { createStyles } from "../../theme/createStyles";
import { spacing } from "../../theme/tokens";
import { FullScreenModal } from "../ui/FullScreenModal";
import { SheetPanel, type SheetPanelProps } from "./SheetPanel";

/** Its children are mounted only while it is visible. */
export function BottomSheet({
  isVisible,
  isDismissible = true,
  ...panelProps
}: SheetProps & SheetPanelProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  if (!isVisible) return null;

  const requestClose = isDismissible ? panelProps.onClose : noop;

  return (
    <FullScreenModal onRequestClose={requestClose}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.overlay}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => requestClose()}
          style={[styles.backdrop, { minHeight: insets.top + spacing.xl }]}
        />
        <SheetPanel isDismissible={isDismissible} {...panelProps} />
      </KeyboardAvoidingView>
    </FullScreenModal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  overlay: { flex: 1, overflow: "hidden", backgroundColor: colors.overlay },
  backdrop: { flexGrow: 1 }
}));
