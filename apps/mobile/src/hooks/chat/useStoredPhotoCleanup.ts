import { compact, difference } from "es-toolkit";
import { useEffect, useRef } from "react";
import { shallowEqual } from "react-redux";

import { useDeviceServices } from "../../device/DeviceServicesProvider";
import { selectDrafts } from "../../store/chat/draftsSlice";
import { selectOutbox } from "../../store/chat/outboxSlice";
import type { RootState } from "../../store/rootReducer";
import { useAppSelector } from "../useAppStore";

function selectPhotoKeys(state: RootState): string[] {
  return compact(
    [...Object.values(selectDrafts(state)), ...selectOutbox(state)].map(({ photoKey }) => photoKey)
  );
}

/** Deletes a picked photo from the phone once no draft or queued message refers to it. */
export function useStoredPhotoCleanup(): void {
  const { photoStorage } = useDeviceServices();
  const photoKeys = useAppSelector(selectPhotoKeys, shallowEqual);
  const previousKeys = useRef(photoKeys);

  useEffect(() => {
    for (const key of difference(previousKeys.current, photoKeys)) void photoStorage.deletePhoto(key);
    previousKeys.current = photoKeys;
  }, [photoKeys, photoStorage]);
}
