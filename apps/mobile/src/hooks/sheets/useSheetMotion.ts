import { useEffect } from "react";
import { useWindowDimensions } from "react-native";
import { usePanGesture } from "react-native-gesture-handler";
import { Easing, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const SLIDE_TIMING = { duration: 220, easing: Easing.out(Easing.cubic) };
const DISMISS_DISTANCE_POINTS = 96;
const DISMISS_POINTS_PER_SECOND = 800;

/** Slides the panel in on mount, and calls `onDismiss` after a long or fast downward drag. */
export function useSheetMotion(isDismissible: boolean, onDismiss: () => void) {
  const translateY = useSharedValue(useWindowDimensions().height / 2);
  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: translateY.get() }] }));

  useEffect(() => translateY.set(withTiming(0, SLIDE_TIMING)), [translateY]);

  const dragGesture = usePanGesture({
    testID: "sheet-drag",
    enabled: isDismissible,
    onUpdate: ({ translationY }) => translateY.set(Math.max(0, translationY)),
    onDeactivate: ({ translationY, velocityY, canceled }) => {
      // `onDismiss` can keep the sheet open, to ask about unsaved input.
      translateY.set(withTiming(0, SLIDE_TIMING));
      const isDismissal = translationY > DISMISS_DISTANCE_POINTS || velocityY > DISMISS_POINTS_PER_SECOND;
      if (isDismissal && !canceled) scheduleOnRN(onDismiss);
    }
  });

  return { panelStyle, dragGesture };
}
