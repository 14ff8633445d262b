import type { Event } from "@rueda/shared/schemas/events";
import { Image, type ImageLoadEventData } from "expo-image";
import { useState } from "react";
import { View } from "react-native";

import { usePhotoSource } from "../../hooks/photos/usePhotoSource";
import { getCoverPalette } from "../../theme/coverPalettes";
import { createStyles } from "../../theme/createStyles";
import { radii } from "../../theme/tokens";
import { CoverPattern } from "./CoverPattern";

/** The format of a phone's story. A taller photo is shown whole between bands of the pattern. */
const MIN_HERO_ASPECT_RATIO = 9 / 16;

interface EventCoverProps {
  event: Pick<Event, "city" | "startDate" | "coverPhotoUrl">;
  /** `card` has square corners, for the top of a `Card`. Only `hero` shows the whole photo. */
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
  const [photoShape, setPhotoShape] = useState<{ aspectRatio: number }>();
  const isHero = variant === "hero";

  function fitToPhoto({ source }: ImageLoadEventData) {
    setPhotoShape({ aspectRatio: Math.max(source.width / source.height, MIN_HERO_ASPECT_RATIO) });
  }

  return (
    <View aria-hidden style={[styles.cover, styles[variant], photoSource && photoShape]}>
      <CoverPattern
        palette={getCoverPalette(event.startDate)}
        seed={event.city}
        isCentered={variant === "thumbnail"}
      />
      {photoSource && (
        <Image
          source={photoSource}
          recyclingKey={event.coverPhotoUrl}
          contentFit={isHero ? "contain" : "cover"}
          transition={200}
          onLoad={isHero ? fitToPhoto : undefined}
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
