import { noop } from "es-toolkit";
import { Modal, Pressable } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStyles } from "../../theme/createStyles";
import { spacing } from "../../theme/tokens";
import { SheetPanel, type SheetPanelProps } from "./SheetPanel";
import type { SheetProps } from "./useSheet";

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

  // The modal has no exit animation, because iOS cannot present another sheet or a picker during one.
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      onRequestClose={() => requestClose()}
    >
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.overlay}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => requestClose()}
          style={[styles.backdrop, { minHeight: insets.top + spacing.xl }]}
        />
        <SheetPanel isDismissible={isDismissible} {...panelProps} />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  overlay: { flex: 1, overflow: "hidden", backgroundColor: colors.overlay },
  backdrop: { flexGrow: 1, outlineStyle: "solid", outlineWidth: 0 }
}));
