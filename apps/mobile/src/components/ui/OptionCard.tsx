import { Card } from "./Card";
import { IconTile } from "./IconTile";
import type { Option } from "./Option";
import { Row } from "./Row";
import { SelectionMark } from "./SelectionMark";
import { Stack } from "./Stack";
import { Text } from "./Text";

interface OptionCardProps extends Omit<Option<unknown>, "value"> {
  isSelected: boolean;
  onPress: () => void;
}

/** One radio button of a group, drawn as a card. */
export function OptionCard({ label, description, icon, isSelected, onPress }: OptionCardProps) {
  return (
    <Card isSelected={isSelected} onPress={onPress}>
      <Row>
        {icon && <IconTile icon={icon} tone={isSelected ? "accent" : "neutral"} />}
        <Stack gap="none" flex>
          <Text variant="bodyStrong">{label}</Text>
          {description ? (
            <Text variant="caption" color="textMuted">
              {description}
            </Text>
          ) : null}
        </Stack>
        <SelectionMark isSelected={isSelected} />
      </Row>
    </Card>
  );
}
