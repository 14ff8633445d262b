import { useEffect, useRef, type ComponentRef } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";

import { TYPING_INTERVAL_MS } from "../../hooks/chat/useTypingUsers";
import { useAppDispatch } from "../../hooks/useAppStore";
import { useRealtimeClient } from "../../realtime/RealtimeProvider";
import { draftChanged, type Draft } from "../../store/chat/draftsSlice";
import { createStyles } from "../../theme/createStyles";
import { sizes, spacing, typography } from "../../theme/tokens";
import { useTheme } from "../../theme/useTheme";

const MAX_HEIGHT = 136;

export function ComposerInput({ channel, draft }: { channel: string; draft: Draft }) {
  const { t } = useTranslation("chat");
  const { colors } = useTheme();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const client = useRealtimeClient();
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const lastTypingTime = useRef(0);

  const replyToId = draft.replyTo?.id;
  useEffect(() => {
    if (replyToId) inputRef.current?.focus();
  }, [replyToId]);

  function changeText(text: string) {
    dispatch(draftChanged({ channel, text }));
    if (!text || Date.now() - lastTypingTime.current < TYPING_INTERVAL_MS) return;
    lastTypingTime.current = Date.now();
    client.sendFrame({ type: "typing", channel });
  }

  return (
    <View style={styles.frame}>
      <TextInput
        ref={inputRef}
        multiline
        numberOfLines={draft.text ? undefined : 1}
        aria-label={t("composer.label")}
        placeholder={t("composer.label")}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.accentText}
        value={draft.text}
        onChangeText={changeText}
        style={styles.input}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: "center",
    borderRadius: sizes.touchTarget / 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background
  },
  input: {
    maxHeight: MAX_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    fontSize: typography.body.fontSize,
    color: colors.text
  }
}));
