import { clamp } from "es-toolkit";

import { createStyles } from "../../theme/createStyles";
import { radii } from "../../theme/tokens";
import { ChatImage } from "./ChatImage";

export const PHOTO_WIDTH = 260;

// A panorama or a screenshot is cropped to these ratios. The viewer shows all of it.
const MIN_ASPECT_RATIO = 0.75;
const MAX_ASPECT_RATIO = 2;

interface MessagePhotoProps {
  photoUrl: string;
  /** Reserves the height before the image loads. The default is a square. */
  aspectRatio?: number | null;
  /** The default fills the parent. */
  width?: number;
}

export function MessagePhoto({ photoUrl, aspectRatio, width }: MessagePhotoProps) {
  const styles = useStyles();
  const size = {
    width: width ?? "100%",
    aspectRatio: clamp(aspectRatio ?? 1, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO)
  } as const;

  return (
    <ChatImage testID="message-photo" photoUrl={photoUrl} size="thumbnail" style={[styles.photo, size]} />
  );
}

const useStyles = createStyles(({ colors }) => ({
  photo: { borderRadius: radii.sm, backgroundColor: colors.surfaceMuted }
}));
