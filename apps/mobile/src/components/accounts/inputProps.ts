export const emailInputProps = {
  inputMode: "email",
  autoComplete: "email",
  // Lets the iOS keychain pair the address with the password.
  textContentType: "username",
  autoCapitalize: "none",
  autoCorrect: false
} as const;

export const nameInputProps = { autoComplete: "name", autoCapitalize: "words", autoCorrect: false } as const;

export const phoneInputProps = { inputMode: "tel", autoComplete: "tel" } as const;

/** Makes the return key call `focusNextField` without closing the keyboard. */
export function createNextKeyProps(focusNextField: () => void) {
  return { enterKeyHint: "next", submitBehavior: "submit", onSubmitEditing: focusNextField } as const;
}
