import { range } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { Stack } from "../../components/ui/Stack";
import { Text } from "../../components/ui/Text";
import { createStyles } from "../../theme/createStyles";
import { brandColors, darkColors, radii } from "../../theme/tokens";

/** The brand mark, surrounded by rings that fade outwards. */
const rings = [
  { radius: 30, dotCount: 6, dotRadius: 10, opacity: 1 },
  { radius: 60, dotCount: 18, dotRadius: 5, opacity: 0.6 },
  { radius: 82, dotCount: 42, dotRadius: 2, opacity: 0.5 },
  { radius: 108, dotCount: 24, dotRadius: 7, opacity: 0.16 },
  { radius: 134, dotCount: 66, dotRadius: 2, opacity: 0.14 }
];

const dots = rings.flatMap(({ radius, dotCount, dotRadius, opacity }) =>
  range(dotCount).map((dotIndex) => {
    const angle = (2 * Math.PI * dotIndex) / dotCount;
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
  panel: { paddingTop: 144, borderRadius: radii.md, backgroundColor: "#33193F", overflow: "hidden" },
  pattern: { position: "absolute", top: -164, right: -164 },
  name: { color: brandColors.white, fontSize: 44, lineHeight: 50 },
  tagline: { color: darkColors.text }
}));
