import type { LucideIcon } from "lucide-react-native";

import type { ColorName } from "../../theme/tokens";
import { Icon } from "./Icon";
import { Row } from "./Row";
import { Text } from "./Text";

interface IconLabelProps {
  icon: LucideIcon;
  label: string;
  variant?: "body" | "caption";
  color?: ColorName;
}

/** A line of metadata, such as a city or a date, after its icon. */
export function IconLabel({ icon, label, variant = "body", color = "textMuted" }: IconLabelProps) {
  return (
    <Row gap="sm" style={{ flexShrink: 1 }}>
      <Icon icon={icon} color={color} size={variant === "body" ? 18 : 15} />
      <Text variant={variant} color={color}>
        {label}
      </Text>
    </Row>
  );
}
