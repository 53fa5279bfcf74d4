import { useRef, useState } from 'react';
import { Animated, type LayoutChangeEvent } from 'react-native';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import {
  CENTRE,
  DOUBLE_TAP_ZOOM,
  fitInside,
  keepInFrame,
  MIN_ZOOM,
  WHOLE_PICTURE,
  zoomAbout,
  type Framing,
  type Point,
  type Size,
} from './zoom';

/** Pinch, pan and double tap for a picture that is fitted into a frame. */
export function useImageZoom(picture: Size) {
  const [frame, setFrame] = useState<Size>({ width: 0, height: 0 });
  const framing = useRef(WHOLE_PICTURE);
  // A gesture moves these without rendering; `zoom` is set when the gesture ends.
  const [shift] = useState(() => new Animated.ValueXY());
  const [scale] = useState(() => new Animated.Value(MIN_ZOOM));
  const [zoom, setZoom] = useState(MIN_ZOOM);

  const show = (wanted: Framing, within = frame) => {
    const next = keepInFrame(wanted, picture, within);
    framing.current = next;
    shift.setValue({ x: next.x, y: next.y });
    scale.setValue(next.zoom);
  };
  const settle = () => setZoom(framing.current.zoom);
  const fromCentre = (x: number, y: number): Point => ({
    x: x - frame.width / 2,
    y: y - frame.height / 2,
  });
  const zoomBy = (factor: number, anchor = CENTRE) => {
    show(zoomAbout(framing.current, factor, anchor));
    settle();
  };

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) =>
      show(zoomAbout(framing.current, scaleChange, fromCentre(focalX, focalY))),
    onDeactivate: settle,
  });
  const pan = usePanGesture({
    // Until the picture is zoomed, a drag scrolls the screen or swipes back.
    enabled: zoom > MIN_ZOOM,
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      const { x, y } = framing.current;
      show({ ...framing.current, x: x + changeX, y: y + changeY });
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 24,
    onActivate: ({ x, y }) =>
      zoomBy(
        framing.current.zoom > MIN_ZOOM ? 0 : DOUBLE_TAP_ZOOM,
        fromCentre(x, y),
      ),
  });

  return {
    zoom,
    zoomBy,
    gesture: useSimultaneousGestures(pinch, pan, doubleTap),
    fitted: fitInside(picture, frame),
    transform: [{ translateX: shift.x }, { translateY: shift.y }, { scale }],
    onLayout: ({ nativeEvent }: LayoutChangeEvent) => {
      setFrame(nativeEvent.layout);
      show(framing.current, nativeEvent.layout);
    },
  };
}
