import { Image } from "expo-image";

import { usePhotoSource } from "../../hooks/photos/usePhotoSource";
import { createStyles } from "../../theme/createStyles";
import { pickBySeed } from "../../theme/pickBySeed";
import { radii, tones } from "../../theme/tokens";
import { useTheme } from "../../theme/useTheme";
import { Stack } from "./Stack";
import { Text } from "./Text";

interface AvatarProps {
  name: string;
  photoUrl?: string | null;
  size?: number;
}

function getInitials(name: string) {
  const [firstInitial = "", ...otherInitials] = name
    .trim()
    .split(/\s+/)
    .map((word) => [...word][0]);
  return `${firstInitial}${otherInitials.at(-1) ?? ""}`.toUpperCase();
}

/** Shows the initials of `name` until the photo loads, or when there is none. */
export function Avatar({ name, photoUrl, size = 44 }: AvatarProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const photoSource = usePhotoSource(photoUrl, { size: "thumbnail" });
  const tone = tones[pickBySeed(["accent", "info", "success", "danger"] as const, name)];

  return (
    <Stack
      aria-hidden
      align="center"
      justify="center"
      style={[styles.avatar, { width: size, height: size, backgroundColor: colors[tone.background] }]}
    >
      <Text
        variant="heading"
        color={tone.foreground}
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </Text>
      {photoSource && <Image source={photoSource} recyclingKey={photoUrl} style={styles.photo} />}
    </Stack>
  );
}

const useStyles = createStyles(() => ({
  avatar: { overflow: "hidden", borderRadius: radii.pill },
  photo: { position: "absolute", width: "100%", height: "100%" }
}));
