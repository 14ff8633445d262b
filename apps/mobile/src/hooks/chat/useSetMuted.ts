import { useTranslation } from "react-i18next";

import { useSetMutedMutation } from "../../api/moderationApi";
import { useToast } from "../useToast";

/** Returns a function that mutes or unmutes a user and reports the result in a toast. */
export function useSetMuted(eventId: string) {
  const { t } = useTranslation("chat");
  const { showToast, showError } = useToast();
  const [setMuted] = useSetMutedMutation();

  return async ({ id: userId, name }: { id: string; name: string }, isMuted: boolean) => {
    const { error } = await setMuted({ eventId, userId, isMuted });
    if (error) showError(error);
    else showToast(t(isMuted ? "mute.done" : "mute.undone", { name }));
  };
}
