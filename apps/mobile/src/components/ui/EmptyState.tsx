import type { LucideIcon } from "lucide-react-native";

import { useAnnouncement } from "../../hooks/useAnnouncement";
import { createStyles } from "../../theme/createStyles";
import { spacing, type Tone } from "../../theme/tokens";
import type { Action } from "./Banner";
import { Button } from "./Button";
import { IconTile } from "./IconTile";
import { Stack } from "./Stack";
import { Text } from "./Text";

export interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  tone?: Tone;
  action?: Action;
}

export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps) {
  const styles = useStyles();
  useAnnouncement(title, message);

  return (
    <Stack gap="lg" align="center" justify="center" style={styles.container}>
      <IconTile icon={icon} tone={tone} size="large" />
      <Stack gap="sm">
        <Text variant="heading" role="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="textMuted" align="center">
            {message}
          </Text>
        ) : null}
      </Stack>
      {action && <Button variant="secondary" {...action} />}
    </Stack>
  );
}

const useStyles = createStyles(() => ({
  container: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.xl }
}));
