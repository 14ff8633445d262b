import type { PhotoSize } from "@rueda/shared/schemas/photos";
import { Image, type ImageProps } from "expo-image";
import { useState } from "react";

import { usePhotoSource } from "../../hooks/photos/usePhotoSource";
import { useFrameListener } from "../../hooks/useRealtime";

interface ChatImageProps extends Pick<ImageProps, "contentFit" | "style" | "testID"> {
  photoUrl: string | null;
  size: PhotoSize;
}

/** A private photo. expo-image never repeats a failed load, so a reconnection mounts the image again. */
export function ChatImage({ photoUrl, size, ...imageProps }: ChatImageProps) {
  const source = usePhotoSource(photoUrl, { size, requiresAuthorization: true });
  const [{ attemptIndex, isError }, setLoadState] = useState({ attemptIndex: 0, isError: false });

  useFrameListener("ready", () => {
    if (isError) setLoadState({ attemptIndex: attemptIndex + 1, isError: false });
  });

  return (
    <Image
      key={attemptIndex}
      source={source}
      recyclingKey={photoUrl}
      onError={() => setLoadState({ attemptIndex, isError: true })}
      {...imageProps}
    />
  );
}
