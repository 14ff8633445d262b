import type { Event } from "@rueda/shared/schemas/events";
import { Image } from "expo-image";
import { View } from "react-native";

import { usePhotoSource } from "../../hooks/photos/usePhotoSource";
import { getCoverPalette } from "../../theme/coverPalettes";
import { createStyles } from "../../theme/createStyles";
import { radii } from "../../theme/tokens";
import { CoverPattern } from "./CoverPattern";

interface EventCoverProps {
  event: Pick<Event, "city" | "startDate" | "coverPhotoUrl">;
  /** `card` has square corners, for the top of a `Card`. */
  variant: "card" | "hero" | "thumbnail";
  /** True for an upload that is not yet saved as a cover, which only its owner can load. */
  requiresAuthorization?: boolean;
}

/** The cover photo over a generated pattern, which shows while the photo loads or when there is none. */
export function EventCover({ event, variant, requiresAuthorization }: EventCoverProps) {
  const styles = useStyles();
  const photoSource = usePhotoSource(event.coverPhotoUrl, {
    requiresAuthorization,
    size: variant === "thumbnail" ? "thumbnail" : "full"
  });

  return (
    <View aria-hidden style={[styles.cover, styles[variant]]}>
      <CoverPattern
        palette={getCoverPalette(event.startDate)}
        seed={event.city}
        isCentered={variant === "thumbnail"}
      />
      {photoSource && (
        <Image
          source={photoSource}
          recyclingKey={event.coverPhotoUrl}
          transition={200}
          style={styles.photo}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(() => ({
  cover: { overflow: "hidden" },
  card: { width: "100%", aspectRatio: 2.2 },
  hero: { width: "100%", aspectRatio: 1.8, borderRadius: radii.md },
  thumbnail: { width: 64, height: 64, borderRadius: radii.sm },
  photo: { position: "absolute", width: "100%", height: "100%" }
}));
