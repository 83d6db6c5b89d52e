import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { ViewerImage } from './ViewerImage';
import { getFittedSize, ZOOMED_SCALE, type ZoomableImageProps } from './zoom';

const MAX_SCALE = 6;

export const ZoomableImage = ({
  image,
  label,
  pageSize,
  isActive,
  isZoomed,
  onZoomChange,
}: ZoomableImageProps) => {
  const imageSize = getFittedSize(image, pageSize);
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  useEffect(() => {
    if (!isZoomed) {
      scale.set(withTiming(1));
      offsetX.set(withTiming(0));
      offsetY.set(withTiming(0));
    } else if (scale.get() === 1) {
      scale.set(withTiming(ZOOMED_SCALE));
    }
  }, [isZoomed, scale, offsetX, offsetY]);

  /** Stops at the image's edges. */
  const setOffset = (x: number, y: number) => {
    'worklet';
    const maxX = Math.max(0, (imageSize.width * scale.get() - pageSize.width) / 2);
    const maxY = Math.max(0, (imageSize.height * scale.get() - pageSize.height) / 2);
    offsetX.set(clamp(x, -maxX, maxX));
    offsetY.set(clamp(y, -maxY, maxY));
  };

  const pinch = Gesture.Pinch()
    .onChange((event) => {
      'worklet';
      const newScale = clamp(scale.get() * event.scaleChange, 1, MAX_SCALE);
      const ratio = newScale / scale.get();
      // The point between the fingers stays in position.
      const focalX = event.focalX - pageSize.width / 2;
      const focalY = event.focalY - pageSize.height / 2;
      scale.set(newScale);
      setOffset(
        focalX + (offsetX.get() - focalX) * ratio,
        focalY + (offsetY.get() - focalY) * ratio,
      );
    })
    .onEnd(() => {
      'worklet';
      scheduleOnRN(onZoomChange, scale.get() > 1);
    });

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange((event) => {
      'worklet';
      setOffset(offsetX.get() + event.changeX, offsetY.get() + event.changeY);
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .runOnJS(true)
    .onStart(() => onZoomChange(!isZoomed));

  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureHandlerRootView style={pageSize}>
      <GestureDetector gesture={Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan))}>
        <View accessible role="img" aria-label={label} aria-hidden={!isActive} style={styles.page}>
          <Animated.View style={[imageSize, transformStyle]}>
            <ViewerImage image={image} isActive={isActive} />
          </Animated.View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
