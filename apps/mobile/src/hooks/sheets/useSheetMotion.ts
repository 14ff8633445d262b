import { useEffect, useRef } from "react";
import { useWindowDimensions, type GestureResponderEvent, type ViewProps } from "react-native";
import { Easing, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

const slideTiming = { duration: 220, easing: Easing.out(Easing.cubic) };
const dismissDistance = 96;

/** Slides the panel in on mount, and calls `onDismiss` when it is dragged down by `dismissDistance`. */
export function useSheetMotion(onDismiss: (() => void) | undefined) {
  const translateY = useSharedValue(useWindowDimensions().height / 2);
  const dragStartY = useRef(0);
  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: translateY.get() }] }));

  useEffect(() => translateY.set(withTiming(0, slideTiming)), [translateY]);

  const getDragDistance = (event: GestureResponderEvent) =>
    Math.max(0, event.nativeEvent.pageY - dragStartY.current);
  const resetPosition = () => translateY.set(withTiming(0, slideTiming));

  const dragHandlers: ViewProps = {
    onStartShouldSetResponder: () => onDismiss !== undefined,
    onResponderGrant: (event) => {
      dragStartY.current = event.nativeEvent.pageY;
    },
    onResponderMove: (event) => translateY.set(getDragDistance(event)),
    onResponderTerminate: resetPosition,
    onResponderRelease: (event) => {
      resetPosition();
      if (getDragDistance(event) > dismissDistance) onDismiss?.();
    }
  };

  return { panelStyle, dragHandlers };
}
