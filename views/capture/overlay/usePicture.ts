import {Skia, type SkCanvas, type SkPicture} from '@shopify/react-native-skia';
import {
  useAnimatedReaction,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import {useState} from 'react';
import type {Reading} from '../../../store/capture/captureSession';

/** A canvas may still be reading a picture for a few frames after it was replaced. */
const RETAINED_PICTURE_COUNT = 30;

const recordPicture = (draw: (canvas: SkCanvas) => void): SkPicture => {
  'worklet';
  const recorder = Skia.PictureRecorder();
  draw(recorder.beginRecording());
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
};

/** Records the worklet `draw` on the UI thread for each reading, and disposes of the earlier pictures. */
export const usePicture = (
  reading: SharedValue<Reading>,
  draw: (canvas: SkCanvas, reading: Reading) => void,
): SharedValue<SkPicture> => {
  const [emptyPicture] = useState(() => recordPicture(() => {}));
  const picture = useSharedValue(emptyPicture);
  const replacedPictures = useSharedValue<SkPicture[]>([]);
  useAnimatedReaction(
    () => reading.get(),
    current => {
      const pictures = [...replacedPictures.get(), picture.get()];
      picture.set(recordPicture(canvas => draw(canvas, current)));
      if (pictures.length > RETAINED_PICTURE_COUNT) {
        pictures.shift()?.dispose();
      }
      replacedPictures.set(pictures);
    },
  );
  return picture;
};
