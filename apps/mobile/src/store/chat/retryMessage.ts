import { photosApi } from "../../api/photosApi";
import type { AppThunk } from "../createStore";
import { messageRetried, photoUploadedAgain, selectOutbox } from "./outboxSlice";

/** Queues a refused message again. A photo whose upload has expired on the server is uploaded first. */
export function retryMessage(id: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { photoStorage }) => {
    const message = selectOutbox(getState()).find((candidate) => candidate.id === id);
    if (message?.error?.code !== "PHOTO_NOT_OWNED") return void dispatch(messageRetried(id));

    const file = message.photoKey && (await photoStorage.loadPhoto(message.photoKey));
    if (!file) return;
    const { data: photo } = await dispatch(photosApi.endpoints.uploadPhoto.initiate(file, { track: false }));
    if (photo) dispatch(photoUploadedAgain({ id, photoUrl: photo.photoUrl }));
  };
}
