import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture
} from "react-native-gesture-handler";
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

import { createStyles } from "../../theme/createStyles";
import { ChatImage } from "./ChatImage";

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

/** Keeps the scaled photo's edges from being dragged into a viewport of `length`. */
function clampOffset(offset: number, length: number, scale: number): number {
  "worklet";
  const maxOffset = (length * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

/** Zooms with a pinch or a double tap, and pans while zoomed. */
export function ZoomablePhoto({ photoUrl }: { photoUrl: string | null }) {
  const { t } = useTranslation("chat");
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE))
  });
  const pan = usePanGesture({
    onUpdate: ({ changeX, changeY }) => {
      offsetX.set(clampOffset(offsetX.get() + changeX, width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + changeY, height, scale.get()));
    }
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    onActivate: () => scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE))
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), width, scale.get()) },
      { translateY: clampOffset(offsetY.get(), height, scale.get()) },
      { scale: scale.get() }
    ]
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View accessible role="img" aria-label={t("photo.label")} style={styles.viewport}>
        <Animated.View style={[styles.layer, zoomStyle]}>
          {/* The cached thumbnail shows until the full size has loaded. */}
          <ChatImage photoUrl={photoUrl} size="thumbnail" contentFit="contain" style={styles.layer} />
          <ChatImage photoUrl={photoUrl} size="full" contentFit="contain" style={styles.layer} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles(() => ({
  viewport: { flex: 1, overflow: "hidden" },
  layer: { position: "absolute", width: "100%", height: "100%" }
}));
