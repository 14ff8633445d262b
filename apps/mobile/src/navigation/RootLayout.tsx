import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { ToastProvider } from "../components/ui/toast/ToastProvider";
import { useDeviceServices } from "../device/DeviceServicesProvider";
import { useAppSelector } from "../hooks/useAppStore";
import { selectAuthStatus } from "../store/accounts/authSlice";
import { SessionRevocationTask } from "../tasks/SessionRevocationTask";
import { StatusAnnouncementTask } from "../tasks/StatusAnnouncementTask";
import { darkColors, lightColors } from "../theme/tokens";
import { useTheme } from "../theme/useTheme";

const lightNavigationTheme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: lightColors.background }
};
const darkNavigationTheme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: darkColors.background }
};

const homeRoutes = { restoring: "sign-in", signedOut: "sign-in", locked: "unlock", signedIn: "(app)" };

function RootStack() {
  const status = useAppSelector(selectAuthStatus);
  const homeRoute = homeRoutes[status];

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={status === "signedIn"} redirectTo={homeRoute}>
        <Stack.Screen name="(app)" />
      </Stack.Protected>
      <Stack.Protected guard={status === "locked"} redirectTo={homeRoute}>
        <Stack.Screen name="unlock" />
        <Stack.Screen name="locked-qr" />
      </Stack.Protected>
      <Stack.Protected guard={status === "signedOut"} redirectTo={homeRoute}>
        <Stack.Screen name="sign-in" />
        <Stack.Screen name="sign-up" />
        <Stack.Screen name="browse/index" />
        <Stack.Screen name="browse/[eventId]/index" />
        <Stack.Screen name="browse/[eventId]/programme" />
      </Stack.Protected>
      <Stack.Protected guard={status !== "signedIn"} redirectTo={homeRoute}>
        <Stack.Screen name="reset-password" />
      </Stack.Protected>
    </Stack>
  );
}

export function RootLayout() {
  const { isDark } = useTheme();
  const { SafeAreaProvider } = useDeviceServices();

  useEffect(() => SplashScreen.hide(), []);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ThemeProvider value={isDark ? darkNavigationTheme : lightNavigationTheme}>
            <ToastProvider>
              <StatusBar style="auto" />
              <RootStack />
              <SessionRevocationTask />
              <StatusAnnouncementTask />
            </ToastProvider>
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
