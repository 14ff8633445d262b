import { range } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { Stack } from "../../components/Stack";
import { Text } from "../../components/Text";
import { createStyles } from "../../theme/createStyles";
import { brandColors, darkColors, radii } from "../../theme/tokens";

const DOT_COUNT = 6;

/** The brand mark, repeated outwards with each ring rotated by half a step. */
const rings = [
  { radius: 34, dotRadius: 11, opacity: 1 },
  { radius: 74, dotRadius: 17, opacity: 0.22 },
  { radius: 126, dotRadius: 25, opacity: 0.1 },
  { radius: 194, dotRadius: 34, opacity: 0.05 }
];

const dots = rings.flatMap(({ radius, dotRadius, opacity }, ringIndex) =>
  range(DOT_COUNT).map((dotIndex) => {
    const angle = (2 * Math.PI * (dotIndex + ringIndex / 2)) / DOT_COUNT;
    return { cx: radius * Math.sin(angle), cy: radius * Math.cos(angle), r: dotRadius, opacity };
  })
);

export function BrandHeader() {
  const { t } = useTranslation("auth");
  const styles = useStyles();

  return (
    <Stack gap="xs" padding="xl" justify="flex-end" style={styles.panel}>
      <View aria-hidden style={styles.pattern}>
        <Svg width={480} height={480} viewBox="-240 -240 480 480">
          {dots.map((dot, index) => (
            <Circle key={index} fill={brandColors.mango} {...dot} />
          ))}
        </Svg>
      </View>
      <Text variant="title" role="heading" maxFontSizeMultiplier={1.2} style={styles.name}>
        Rueda
      </Text>
      <Text style={styles.tagline}>{t("signIn.tagline")}</Text>
    </Stack>
  );
}

const useStyles = createStyles(() => ({
  panel: { paddingTop: 120, borderRadius: radii.md, backgroundColor: "#33193F", overflow: "hidden" },
  pattern: { position: "absolute", top: -164, right: -164 },
  name: { color: brandColors.white, fontSize: 44, lineHeight: 50 },
  tagline: { color: darkColors.text }
}));
