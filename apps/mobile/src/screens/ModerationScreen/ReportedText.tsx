import { skipToken } from "@reduxjs/toolkit/query/react";

import { useIsTranslationAvailable, useTranslateMessageQuery } from "../../api/translationsApi";
import { MessageTranslation } from "../../components/chat/MessageTranslation";
import { Stack } from "../../components/ui/Stack";
import { Text } from "../../components/ui/Text";
import { useCurrentUser } from "../../hooks/accounts/useCurrentUser";

/** The text and, when it is in another language than the reviewer's, its translation. */
export function ReportedText({ messageId, text }: { messageId: string; text: string }) {
  const { language: target } = useCurrentUser();
  const request = useIsTranslationAvailable() ? { messageId, target } : skipToken;
  const { currentData: translation } = useTranslateMessageQuery(request);

  return (
    <Stack gap="none">
      <Text selectable>{text}</Text>
      {translation && translation.source !== target && (
        <MessageTranslation target={target} translation={translation} />
      )}
    </Stack>
  );
}
