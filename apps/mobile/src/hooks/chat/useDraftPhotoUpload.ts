import { useEffect, useEffectEvent, useState } from "react";

import { isPermanentError } from "../../api/client/ApiError";
import { useUploadPhotoMutation } from "../../api/photosApi";
import { useDeviceServices } from "../../device/DeviceServicesProvider";
import type { PickedFile } from "../../device/types/files";
import { draftPhotoUploaded, type Draft } from "../../store/chat/draftsSlice";
import { useAppDispatch } from "../useAppStore";
import { useNetworkStatus } from "../useNetworkStatus";

/**
 * Uploads the draft's photo whenever there is a connection. `file` is undefined while it loads, and null
 * when it is missing. Give the calling component `photoKey` as its `key`.
 */
export function useDraftPhotoUpload({ photoKey, photo }: Draft) {
  const dispatch = useAppDispatch();
  const { photoStorage } = useDeviceServices();
  const { isOffline } = useNetworkStatus();
  const [file, setFile] = useState<PickedFile | null>();
  // With a fixed cache key, the upload and its error outlive the component.
  const [uploadPhoto, { error, isLoading }] = useUploadPhotoMutation({ fixedCacheKey: photoKey });

  async function uploadFile() {
    if (!photoKey || !file || photo || isLoading || isPermanentError(error)) return;
    const { data } = await uploadPhoto(file);
    if (data) dispatch(draftPhotoUploaded({ photoKey, photo: data }));
  }
  const startUpload = useEffectEvent(uploadFile);

  useEffect(() => {
    if (photoKey) photoStorage.loadPhoto(photoKey).then(setFile, () => setFile(null));
  }, [photoKey, photoStorage]);

  useEffect(() => {
    if (file && !isOffline) void startUpload();
  }, [file, isOffline]);

  return { file, error, uploadFile };
}
