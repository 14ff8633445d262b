import type { ColorName } from "../../theme/tokens";
import { Row } from "./Row";
import { Text } from "./Text";

interface DetailRowProps {
  label: string;
  value: string;
  valueColor?: ColorName;
  /** Emphasises the row, for a total. */
  isStrong?: boolean;
}

/** A label and its value on one line, as in a price breakdown. */
export function DetailRow({ label, value, valueColor, isStrong }: DetailRowProps) {
  return (
    <Row accessible align="baseline">
      <Text variant={isStrong ? "bodyStrong" : "body"} color={isStrong ? "text" : "textMuted"} flex>
        {label}
      </Text>
      <Text
        variant={isStrong ? "heading" : "body"}
        color={valueColor}
        align="right"
        isTabular
        style={{ maxWidth: "60%" }}
      >
        {value}
      </Text>
    </Row>
  );
}
