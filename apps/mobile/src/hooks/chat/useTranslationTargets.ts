import { useIsTranslationAvailable } from "../../api/translationsApi";
import { selectIsAutoTranslated } from "../../store/chat/autoTranslationSlice";
import type { ChatMessage } from "../../store/chat/outboxSlice";
import {
  selectTranslationChoices,
  translationChosen,
  type TranslationChoice
} from "../../store/chat/translationChoicesSlice";
import { useCurrentUser } from "../accounts/useCurrentUser";
import { useAppDispatch, useAppSelector } from "../useAppStore";

/** A message's target is the language chosen for it, or else the user's own in an auto-translated chat. */
export function useTranslationTargets(channel: string) {
  const dispatch = useAppDispatch();
  const user = useCurrentUser();
  const isAvailable = useIsTranslationAvailable();
  const isAutoTranslated = useAppSelector((state) => selectIsAutoTranslated(state, channel));
  const choices = useAppSelector(selectTranslationChoices);

  function getTranslationProps({ id, senderId }: ChatMessage) {
    const choice = choices[id];
    const isAutomatic = choice === undefined && isAvailable && isAutoTranslated && senderId !== user.id;
    return {
      translationTarget: isAutomatic ? user.language : (choice?.target ?? null),
      translationSource: choice?.source,
      isTranslationAutomatic: isAutomatic
    };
  }

  function chooseTranslation(messageId: string, choice: TranslationChoice) {
    dispatch(translationChosen({ messageId, choice }));
  }

  return { getTranslationProps, chooseTranslation };
}
