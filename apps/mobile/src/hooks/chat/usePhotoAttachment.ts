import { useRef, useState } from "react";

import { useUploadPhotoMutation } from "../../api/photosApi";
import { useDeviceServices } from "../../device/DeviceServicesProvider";
import type { PhotoSource, PickedFile } from "../../device/types/files";
import { draftChanged } from "../../store/chat/draftsSlice";
import { useAppDispatch } from "../useAppStore";
import { useToast } from "../useToast";

/** A picked photo that is not in the draft yet, because its upload is running or has failed. */
export interface PendingPhoto {
  file: PickedFile;
  error?: unknown;
}

/** Uploads a photo as soon as it is picked, so that a submitted message never depends on a local file. */
export function usePhotoAttachment(channel: string) {
  const dispatch = useAppDispatch();
  const { photoPicker } = useDeviceServices();
  const { showError } = useToast();
  const [uploadPhoto] = useUploadPhotoMutation();
  const [pendingPhoto, setPendingPhoto] = useState<PendingPhoto | null>(null);
  const activeUpload = useRef<ReturnType<typeof uploadPhoto>>(null);

  function removePhoto() {
    activeUpload.current?.abort();
    activeUpload.current = null;
    setPendingPhoto(null);
    dispatch(draftChanged({ channel, photo: null }));
  }

  async function uploadFile(file: PickedFile) {
    removePhoto();
    setPendingPhoto({ file });
    const upload = uploadPhoto(file);
    activeUpload.current = upload;
    const { data: photo, error } = await upload;
    if (activeUpload.current !== upload) return;
    if (photo) dispatch(draftChanged({ channel, photo }));
    setPendingPhoto(photo ? null : { file, error });
  }

  async function pickPhoto(source: PhotoSource) {
    const result = await photoPicker.pickPhoto(source).catch(showError);
    if (result?.status === "permission_denied") showError({ code: "CAMERA_PERMISSION_DENIED" });
    if (result?.status === "picked") await uploadFile(result.photo);
  }

  return { pendingPhoto, pickPhoto, uploadFile, removePhoto };
}
