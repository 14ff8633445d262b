import type { ImageSource } from "expo-image";
import { useMemo } from "react";

import { selectAccessToken } from "../store/authSlice";
import { useAppSelector } from "../store/hooks";
import { selectApiUrl } from "../store/networkSlice";

/**
 * Converts a `photoUrl` (a path on the API) to an expo-image source. The cache key is the path, so a
 * cached image outlives access token rotation. Chat photos need `requiresAuthorization`.
 */
export function usePhotoSource(
  photoUrl: string | null | undefined,
  { requiresAuthorization = false } = {}
): ImageSource | undefined {
  const apiUrl = useAppSelector(selectApiUrl);
  const accessToken = useAppSelector((state) =>
    requiresAuthorization ? selectAccessToken(state) : undefined
  );

  return useMemo(() => {
    if (!photoUrl) return undefined;
    const headers = accessToken ? { Authorization: `Bearer ${accessToken}` } : undefined;
    return { uri: `${apiUrl}${photoUrl}`, cacheKey: photoUrl, headers };
  }, [accessToken, apiUrl, photoUrl]);
}
