import type { PhotoSize } from "@rueda/shared/schemas/photos";
import type { ImageSource } from "expo-image";
import { useMemo } from "react";

import { selectAccessToken, selectApiUrl } from "../../api/client/clientState";
import { useAppSelector } from "../useAppStore";

interface PhotoSourceOptions {
  size?: PhotoSize;
  /** True for chat photos. Cover and profile photos are public. */
  requiresAuthorization?: boolean;
}

/**
 * Converts a `photoUrl` (a path on the API) to an expo-image source. The cache key is the path, so a
 * cached image outlives access token rotation.
 */
export function usePhotoSource(
  photoUrl: string | null | undefined,
  { size = "full", requiresAuthorization = false }: PhotoSourceOptions = {}
): ImageSource | undefined {
  const apiUrl = useAppSelector(selectApiUrl);
  const accessToken = useAppSelector((state) =>
    requiresAuthorization ? selectAccessToken(state) : undefined
  );

  return useMemo(() => {
    if (!photoUrl) return undefined;
    const headers = accessToken ? { Authorization: `Bearer ${accessToken}` } : undefined;
    const path = `${photoUrl}?size=${size}`;
    return { uri: `${apiUrl}${path}`, cacheKey: path, headers };
  }, [accessToken, apiUrl, photoUrl, size]);
}
