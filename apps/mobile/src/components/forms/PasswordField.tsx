import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { useState } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { IconButton } from "../ui/IconButton";
import { TextField, type TextFieldProps } from "./TextField";

export function PasswordField<Values extends FieldValues, Output>(props: TextFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <TextField
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      trailing={
        <IconButton
          icon={isRevealed ? EyeOff : Eye}
          color="textMuted"
          label={isRevealed ? t("form.hidePassword") : t("form.showPassword")}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  );
}
