import type { Language } from "@rueda/shared/schemas/fields";
import { useState } from "react";

import { useIsTranslationAvailable } from "../../api/translationsApi";
import { selectIsAutoTranslated } from "../../store/chat/autoTranslationSlice";
import type { ChatMessage } from "../../store/chat/outboxSlice";
import { useCurrentUser } from "../accounts/useCurrentUser";
import { useAppSelector } from "../useAppStore";

/** A message's target is the language chosen for it, or else the user's own in an auto-translated chat. */
export function useTranslationTargets(channel: string) {
  const user = useCurrentUser();
  const isAvailable = useIsTranslationAvailable();
  const isAutoTranslated = useAppSelector((state) => selectIsAutoTranslated(state, channel));
  const [chosenTargets, setChosenTargets] = useState<Record<string, Language | null>>({});

  function getTranslationProps({ id, senderId }: ChatMessage) {
    const chosenTarget = chosenTargets[id];
    const isAutomatic = chosenTarget === undefined && isAvailable && isAutoTranslated && senderId !== user.id;
    return {
      translationTarget: isAutomatic ? user.language : (chosenTarget ?? null),
      isTranslationAutomatic: isAutomatic
    };
  }

  /** A `target` of null hides the message's translation. */
  function chooseTarget(messageId: string, target: Language | null) {
    setChosenTargets((targets) => ({ ...targets, [messageId]: target }));
  }

  return { getTranslationProps, chooseTarget };
}
