import RotateCw from "lucide-react-native/icons/rotate-cw";

import { createStyles } from "../../theme/createStyles";
import { sizes, spacing } from "../../theme/tokens";
import { IconLabel } from "../ui/IconLabel";
import { Touchable } from "../ui/Touchable";

/** Shown below a bubble whose delivery or translation failed. */
export function FailureNotice({ message, onPress }: { message: string; onPress: () => unknown }) {
  const styles = useStyles();

  return (
    <Touchable onPress={() => onPress()} style={styles.notice}>
      <IconLabel icon={RotateCw} label={message} variant="caption" color="danger" />
    </Touchable>
  );
}

const useStyles = createStyles(() => ({
  notice: {
    minHeight: sizes.touchTarget,
    maxWidth: "100%",
    justifyContent: "center",
    paddingHorizontal: spacing.xs
  }
}));
