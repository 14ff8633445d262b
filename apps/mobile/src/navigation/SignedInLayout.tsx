import { Stack } from "expo-router";

import { BiometricPrompt } from "../components/accounts/BiometricPrompt";
import { RealtimeProvider } from "../realtime/RealtimeProvider";
import { BackgroundTasks } from "../tasks/BackgroundTasks";

export function SignedInLayout() {
  return (
    <RealtimeProvider>
      <Stack screenOptions={{ headerShown: false }} />
      <BackgroundTasks />
      <BiometricPrompt />
    </RealtimeProvider>
  );
}
