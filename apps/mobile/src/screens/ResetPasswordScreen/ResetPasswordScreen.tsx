import { useState } from "react";

import { NewPasswordStep } from "./NewPasswordStep";
import { RequestCodeStep } from "./RequestCodeStep";

export function ResetPasswordScreen({ initialEmail }: { initialEmail: string }) {
  const [{ email, isCodeSent }, setProgress] = useState({ email: initialEmail, isCodeSent: false });

  return isCodeSent ? (
    <NewPasswordStep email={email} onBack={() => setProgress({ email, isCodeSent: false })} />
  ) : (
    <RequestCodeStep
      initialEmail={email}
      onCodeSent={(recipient) => setProgress({ email: recipient, isCodeSent: true })}
    />
  );
}
