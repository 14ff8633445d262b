import { useState } from "react";

import { useDeviceServices } from "../../device/DeviceServicesProvider";
import type { PhotoSource } from "../../device/types/files";
import { draftChanged } from "../../store/chat/draftsSlice";
import { useAppDispatch } from "../useAppStore";
import { useToast } from "../useToast";

/** `isPicking` stays true after the picker closes, until the photo is converted and in the draft. */
export function useDraftPhotoPicker(channel: string) {
  const dispatch = useAppDispatch();
  const { photoPicker, photoStorage } = useDeviceServices();
  const { showError } = useToast();
  const [isPicking, setIsPicking] = useState(false);

  async function addPhotoToDraft(source: PhotoSource) {
    const result = await photoPicker.pickPhoto(source);
    if (result.status === "permission_denied") showError({ code: "CAMERA_PERMISSION_DENIED" });
    if (result.status !== "picked") return;
    dispatch(draftChanged({ channel, photoKey: await photoStorage.savePhoto(result.photo), photo: null }));
  }

  async function pickPhoto(source: PhotoSource) {
    setIsPicking(true);
    await addPhotoToDraft(source).catch(showError);
    setIsPicking(false);
  }

  return { isPicking, pickPhoto };
}
