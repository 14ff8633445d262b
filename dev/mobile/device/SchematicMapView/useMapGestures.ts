import { useRef } from "react";
import type { ViewProps } from "react-native";

const MAX_TAP_DISTANCE_PIXELS = 6;

interface MapGestureCallbacks {
  /** Receives the movement since the previous call. */
  onDrag: (deltaX: number, deltaY: number) => void;
  /** Receives the position within the view. */
  onTap: (x: number, y: number) => void;
}

export function useMapGestures({ onDrag, onTap }: MapGestureCallbacks): ViewProps {
  const gesture = useRef({ pageX: 0, pageY: 0, distance: 0 });

  return {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant({ nativeEvent: { pageX, pageY } }) {
      gesture.current = { pageX, pageY, distance: 0 };
    },
    onResponderMove({ nativeEvent: { pageX, pageY } }) {
      const deltaX = pageX - gesture.current.pageX;
      const deltaY = pageY - gesture.current.pageY;
      gesture.current = { pageX, pageY, distance: gesture.current.distance + Math.hypot(deltaX, deltaY) };
      onDrag(deltaX, deltaY);
    },
    onResponderRelease({ nativeEvent: { locationX, locationY } }) {
      if (gesture.current.distance <= MAX_TAP_DISTANCE_PIXELS) onTap(locationX, locationY);
    }
  };
}
