import { useState } from "react";
import { View } from "react-native";
import Svg, { Circle, Line, Polygon, Polyline } from "react-native-svg";

import { Row } from "../../components/ui/Row";
import { Stack } from "../../components/ui/Stack";
import { Text } from "../../components/ui/Text";
import { useFormatters } from "../../i18n/useFormatters";
import { createStyles } from "../../theme/createStyles";
import { typography } from "../../theme/tokens";
import { useTheme } from "../../theme/useTheme";

const HEIGHT = 140;
/** Centres the first and last grid lines on their labels. */
const INSET = typography.caption.lineHeight / 2;

/** Three integer ticks, descending. The middle one has a single significant digit. */
function getTicks(maxValue: number): [number, number, number] {
  const half = Math.max(1, maxValue / 2);
  const magnitude = 10 ** Math.floor(Math.log10(half));
  const step = Math.ceil(half / magnitude) * magnitude;
  return [2 * step, step, 0];
}

interface AreaChartProps {
  /** At least two, evenly spaced along the x-axis. */
  values: number[];
  startLabel: string;
  endLabel: string;
}

/** Hidden from screen readers: the enclosing card states the totals as text. */
export function AreaChart({ values, startLabel, endLabel }: AreaChartProps) {
  const { colors } = useTheme();
  const { formatNumber } = useFormatters();
  const styles = useStyles();
  const [width, setWidth] = useState(INSET);

  const ticks = getTicks(Math.max(...values));
  const endX = width - INSET;
  const getY = (value: number) => HEIGHT - INSET - (value / ticks[0]) * (HEIGHT - 2 * INSET);
  const points = values
    .map((value, index) => `${(index / (values.length - 1)) * endX},${getY(value)}`)
    .join(" ");

  return (
    <Row aria-hidden gap="sm" align="flex-start">
      <Stack justify="space-between" style={styles.plot}>
        {ticks.map((tick) => (
          <Text key={tick} variant="caption" color="textMuted" align="right" isTabular>
            {formatNumber(tick)}
          </Text>
        ))}
      </Stack>
      <Stack gap="none" flex>
        <View style={styles.plot} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
          <Svg width="100%" height={HEIGHT}>
            <Polygon points={`0,${getY(0)} ${points} ${endX},${getY(0)}`} fill={colors.accentSoft} />
            {ticks.map((tick) => (
              <Line key={tick} x1={0} x2={endX} y1={getY(tick)} y2={getY(tick)} stroke={colors.border} />
            ))}
            <Polyline
              points={points}
              fill="none"
              stroke={colors.accentText}
              strokeWidth={2}
              strokeLinejoin="round"
            />
            <Circle cx={endX} cy={getY(values.at(-1) ?? 0)} r={4} fill={colors.accentText} />
          </Svg>
        </View>
        <Row justify="space-between" wrap>
          <Text variant="caption" color="textMuted">
            {startLabel}
          </Text>
          <Text variant="caption" color="textMuted">
            {endLabel}
          </Text>
        </Row>
      </Stack>
    </Row>
  );
}

const useStyles = createStyles(() => ({ plot: { height: HEIGHT } }));
