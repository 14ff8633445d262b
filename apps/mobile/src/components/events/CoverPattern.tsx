import { useId } from "react";
import Svg, { Circle, Defs, G, LinearGradient, Rect, Stop } from "react-native-svg";

import type { CoverPalette } from "../../theme/coverPalettes";
import { pickBySeed } from "../../theme/pickBySeed";

const width = 360;
const height = 180;

/** With round caps, a dash this short is drawn as a dot. */
const dotLength = 0.01;

/** Each ring is one dashed circle of `count` dashes. */
const rings = [
  { radius: 22, strokeWidth: 16, count: 6, dashLength: dotLength, colorIndex: 0 },
  { radius: 41, strokeWidth: 3, count: 36, dashLength: dotLength, colorIndex: 2 },
  { radius: 58, strokeWidth: 13, count: 18, dashLength: dotLength, colorIndex: 1 },
  { radius: 82, strokeWidth: 16, count: 72, dashLength: 2, colorIndex: 2 },
  { radius: 111, strokeWidth: 20, count: 24, dashLength: dotLength, colorIndex: 0 },
  { radius: 135, strokeWidth: 8, count: 48, dashLength: dotLength, colorIndex: 1 },
  { radius: 151, strokeWidth: 3, count: 96, dashLength: dotLength, colorIndex: 2 }
] as const;

/** The SVG transforms of the large and the small rosette. */
const layouts = [
  ["translate(282 62)", "translate(34 168) scale(0.62)"],
  ["translate(84 124)", "translate(330 20) scale(0.62)"],
  ["translate(258 150) scale(1.1)", "translate(22 18) scale(0.55)"]
] as const;

const centeredTransform = `translate(${width / 2} ${height / 2}) scale(1.1)`;

interface RosetteProps {
  transform: string;
  palette: CoverPalette;
  ringCount?: number;
}

function Rosette({ transform, palette, ringCount = rings.length }: RosetteProps) {
  return (
    <G transform={transform}>
      {rings.slice(0, ringCount).map(({ radius, strokeWidth, count, dashLength, colorIndex }) => (
        <Circle
          key={radius}
          r={radius}
          fill="none"
          stroke={palette.rings[colorIndex]}
          strokeWidth={strokeWidth}
          strokeLinecap={dashLength === dotLength ? "round" : "butt"}
          strokeDasharray={[dashLength, (2 * Math.PI * radius) / count - dashLength]}
        />
      ))}
    </G>
  );
}

interface CoverPatternProps {
  palette: CoverPalette;
  /** Determines the layout. */
  seed: string;
  /** Draws one centred rosette, for a square crop. */
  isCentered: boolean;
}

/** Concentric rings of dots on a gradient. */
export function CoverPattern({ palette, seed, isCentered }: CoverPatternProps) {
  const gradientId = useId();

  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`} preserveAspectRatio="xMidYMid slice">
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="1" x2="1" y2="0">
          <Stop offset="0" stopColor={palette.gradient[0]} />
          <Stop offset="1" stopColor={palette.gradient[1]} />
        </LinearGradient>
      </Defs>
      <Rect width={width} height={height} fill={`url(#${gradientId})`} />
      {isCentered ? (
        <Rosette transform={centeredTransform} palette={palette} ringCount={3} />
      ) : (
        pickBySeed(layouts, seed).map((transform) => (
          <Rosette key={transform} transform={transform} palette={palette} />
        ))
      )}
    </Svg>
  );
}
