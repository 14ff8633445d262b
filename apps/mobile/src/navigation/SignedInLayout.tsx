import { Stack } from "expo-router";

import { BackgroundTasks } from "../BackgroundTasks";
import { BiometricOffer } from "../components/auth/BiometricOffer";
import { RealtimeProvider } from "../realtime/RealtimeProvider";

export function SignedInLayout() {
  return (
    <RealtimeProvider>
      <Stack screenOptions={{ headerShown: false }} />
      <BackgroundTasks />
      <BiometricOffer />
    </RealtimeProvider>
  );
}
