import { useTheme } from "@rueda/mobile/src/theme/useTheme";
import { range } from "es-toolkit";
import Svg, { Path, Rect, Text } from "react-native-svg";
import type { Size } from "./projection";

const MIN_CELL_PIXELS = 32;

/** The smallest of 1, 2, 5, 10, 20, 50… metres that spans `MIN_CELL_PIXELS`. */
function getCellMetres(metresPerPixel: number): number {
  const minimumMetres = MIN_CELL_PIXELS * metresPerPixel;
  const magnitude = 10 ** Math.floor(Math.log10(minimumMetres));
  return magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= minimumMetres) ?? 10);
}

export function ScaleGrid({ width, height, metresPerPixel }: Size & { metresPerPixel: number }) {
  const { colors } = useTheme();
  const cellMetres = getCellMetres(metresPerPixel);
  const cellPixels = cellMetres / metresPerPixel;
  const gridPath = range(Math.ceil(Math.max(width, height) / cellPixels))
    .map((index) => `M${index * cellPixels} 0V${height}M0 ${index * cellPixels}H${width}`)
    .join("");

  return (
    <Svg width={width} height={height}>
      <Rect width={width} height={height} fill={colors.surfaceMuted} />
      <Path d={gridPath} stroke={colors.borderStrong} strokeOpacity={0.18} />
      <Path d={`M12 10v5h${cellPixels}v-5`} fill="none" stroke={colors.textMuted} strokeWidth={1.5} />
      <Text x={cellPixels + 18} y={17} fill={colors.textMuted} fontFamily="sans-serif" fontSize={11}>
        {cellMetres < 1000 ? `${cellMetres} m` : `${cellMetres / 1000} km`}
      </Text>
    </Svg>
  );
}
