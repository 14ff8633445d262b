import type { UploadedPhoto } from "@rueda/shared/schemas/photos";

import { useUploadPhotoMutation } from "../../api/photosApi";
import { useDeviceServices } from "../../device/DeviceServicesProvider";
import type { PhotoSource } from "../../device/types/files";

class CameraPermissionError extends Error {
  readonly code = "CAMERA_PERMISSION_DENIED";
}

export function usePhotoUpload() {
  const { photoPicker } = useDeviceServices();
  const [uploadPhoto, { isLoading: isUploading }] = useUploadPhotoMutation();

  /** Resolves with null when the user cancels. A rejection has a `code` that `useErrorMessage` translates. */
  async function pickAndUploadPhoto(source: PhotoSource = "library"): Promise<UploadedPhoto | null> {
    const result = await photoPicker.pickPhoto(source);
    if (result.status === "permission_denied") throw new CameraPermissionError("Camera permission is denied");
    return result.status === "picked" ? uploadPhoto(result.photo).unwrap() : null;
  }

  return { pickAndUploadPhoto, isUploading };
}
