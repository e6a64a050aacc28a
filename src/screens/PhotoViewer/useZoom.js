import { useWindowDimensions } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

const MAX_SCALE = 5;

/** Pinch and pan for an image of `aspectRatio` that is fitted to the window. Its edges never leave the window's. */
export function useZoom(aspectRatio) {
  const { width, height } = useWindowDimensions();
  const imageWidth = Math.min(width, height * aspectRatio);
  const imageHeight = imageWidth / aspectRatio;
  const view = useSharedValue({ scale: 1, x: 0, y: 0 });

  function setView(scale, x, y) {
    'worklet';
    const maxX = Math.max(0, (imageWidth * scale - width) / 2);
    const maxY = Math.max(0, (imageHeight * scale - height) / 2);
    view.set({ scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) });
  }

  /** Zooms around the point (focusX, focusY), measured from the centre of the window. */
  function zoomBy(factor, focusX = 0, focusY = 0) {
    'worklet';
    const { scale, x, y } = view.get();
    const newScale = clamp(scale * factor, 1, MAX_SCALE);
    const ratio = newScale / scale;
    setView(newScale, focusX + (x - focusX) * ratio, focusY + (y - focusY) * ratio);
  }

  const pinch = Gesture.Pinch()
    .withTestId('photo-pinch')
    .onChange((event) => zoomBy(event.scaleChange, event.focalX - width / 2, event.focalY - height / 2));
  const pan = Gesture.Pan()
    .withTestId('photo-pan')
    .averageTouches(true)
    .onChange((event) => {
      const { scale, x, y } = view.get();
      setView(scale, x + event.changeX, y + event.changeY);
    });

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return { zoomGesture: Gesture.Simultaneous(pinch, pan), zoomStyle, zoomBy };
}
