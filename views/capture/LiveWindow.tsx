import {useMemo, type FC} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import type {Lens} from '../../domain/capture/lens';
import {chooseResolution} from '../../domain/capture/resolution';
import type {Rect} from '../../domain/geometry';
import {useServices} from '../../helpers/services';
import {THEMES} from '../../helpers/theme';
import type {CameraStatus} from '../../services/cameraEngine';
import type {CaptureDocument} from '../../store/capture/captureGrid';
import {selectCaptureSession} from '../../store/capture/sessionSlice';
import {useAppSelector, useSetting} from '../../store/hooks';

interface LiveWindowProps {
  document: CaptureDocument;
  lens: Lens;
  rect: Rect;
  isActive: boolean;
  onStatusChange: (status: CameraStatus) => void;
}

/** The camera's whole frame. While the user lines up, the reference frame lies over it. */
export const LiveWindow: FC<LiveWindowProps> = ({
  document,
  lens,
  rect,
  isActive,
  onStatusChange,
}) => {
  const {cameraEngine, files} = useServices();
  const saveLocation = useSetting('saveLocation');
  const {phase, referenceTargetId} = useAppSelector(selectCaptureSession);
  const {raw, megapixels} = document.captureSettings;
  const {mode} = document.project;
  const configuration = useMemo(
    () => ({
      lensId: lens.id,
      photoSize: chooseResolution(lens, raw, megapixels).photoSize,
      raw,
      saveLocation: saveLocation && mode !== 'rig',
      tracksTranslation: mode === 'planar',
    }),
    [lens, raw, megapixels, saveLocation, mode],
  );
  const referenceFrame =
    phase === 'liningUp' &&
    mode !== 'rig' &&
    document.frames.find(
      ({targetId, exposureIndex}) =>
        targetId === referenceTargetId && exposureIndex === 0,
    );

  return (
    <View style={[styles.window, rect]}>
      <cameraEngine.Preview
        configuration={configuration}
        isActive={isActive}
        onStatusChange={onStatusChange}
        style={StyleSheet.absoluteFill}
      />
      {referenceFrame && (
        <Image
          source={{uri: files.getUri(referenceFrame.thumbnailPath)}}
          style={[StyleSheet.absoluteFill, styles.reference]}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  window: {position: 'absolute', backgroundColor: THEMES.dark.colors.surface},
  reference: {opacity: 0.5},
});
