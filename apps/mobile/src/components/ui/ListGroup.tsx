import { Children, type ReactNode } from "react";
import { View } from "react-native";

import { createStyles } from "../../theme/createStyles";
import { spacing } from "../../theme/tokens";
import { Card } from "./Card";

/** A card of rows separated by dividers. */
export function ListGroup({ children }: { children: ReactNode }) {
  const styles = useStyles();

  return (
    <Card gap="none" padding="none">
      {Children.map(children, (child) => (child ? <View style={styles.item}>{child}</View> : null))}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // The negative margin clips the first divider and collapses that of a child that renders nothing.
  item: { marginTop: -1, marginHorizontal: spacing.lg, borderTopWidth: 1, borderTopColor: colors.border }
}));
