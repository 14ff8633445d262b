import { View } from "react-native";

import { createStyles } from "../../theme/createStyles";
import { radii } from "../../theme/tokens";
import { Text } from "./Text";

const maxDisplayedCount = 99;

export function formatCount(count: number): string {
  return count > maxDisplayedCount ? `${maxDisplayedCount}+` : String(count);
}

/** An unread or pending count. Renders nothing when `count` is 0. */
export function CountBadge({ count }: { count: number }) {
  const styles = useStyles();
  if (count === 0) return null;

  return (
    <View style={styles.badge}>
      <Text variant="label" color="onAccent" align="center" isTabular>
        {formatCount(count)}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  badge: {
    minWidth: 22,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.accent
  }
}));
