import type {SkImage} from '@shopify/react-native-skia';
import {useState, type FC, type ReactNode} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {scheduleOnUI} from 'react-native-worklets';
import type {Viewport} from '../../domain/rect';
import {useKeepAwake} from '../../helpers/useKeepAwake';
import type {Camera} from './camera';
import {Compass} from './Compass';
import {LookModeSwitch, type LookMode} from './LookModeSwitch';
import {PanoramaStage} from './PanoramaStage';
import {useDeviceMotion} from './useDeviceMotion';
import {useFadingControls, type FadingControls} from './useFadingControls';
import {useFlatCamera} from './useFlatCamera';
import {useSphereCamera} from './useSphereCamera';
import type {ViewedPanorama} from './viewedPanorama';
import {ViewerControls} from './ViewerControls';

interface PanoramaViewProps {
  panorama: ViewedPanorama;
  baseImage: SkImage;
  viewport: Viewport;
  hasTabBar: boolean;
}

interface StageWithControlsProps extends PanoramaViewProps {
  camera: Camera;
  controls: FadingControls;
  compass?: ReactNode;
  modeSwitch?: ReactNode;
}

const StageWithControls: FC<StageWithControlsProps> = ({
  baseImage,
  viewport,
  camera,
  ...controlsProps
}) => {
  const insets = useSafeAreaInsets();
  return (
    <>
      <PanoramaStage
        pyramid={controlsProps.panorama.tilePyramid}
        baseImage={baseImage}
        viewport={viewport}
        camera={camera}
        topInset={insets.top}
        onTap={controlsProps.controls.toggleControls}
      />
      <ViewerControls {...controlsProps} />
    </>
  );
};

/** Looks around from the middle of a spherical or cylindrical panorama. */
export const SpherePanoramaView: FC<PanoramaViewProps> = props => {
  const {panorama, viewport} = props;
  const controls = useFadingControls();
  const camera = useSphereCamera(panorama.tilePyramid, viewport);
  const [mode, setMode] = useState<LookMode>('drag');
  const hasSensor = useDeviceMotion(camera, mode === 'motion');
  // Nobody touches the screen in motion mode, so the system would lock it.
  useKeepAwake(hasSensor && mode === 'motion');

  return (
    <StageWithControls
      {...props}
      camera={camera}
      controls={controls}
      compass={
        <Compass
          view={camera.view}
          geometry={panorama.tilePyramid.geometry}
          viewport={viewport}
          onPress={() => {
            scheduleOnUI(camera.centerView);
            controls.showControls();
          }}
        />
      }
      modeSwitch={
        <LookModeSwitch
          mode={mode}
          hasSensor={hasSensor}
          onChange={nextMode => {
            setMode(nextMode);
            controls.showControls();
          }}
        />
      }
    />
  );
};

/** Pans and zooms over a planar panorama. */
export const FlatPanoramaView: FC<PanoramaViewProps> = props => {
  const {panorama, viewport} = props;
  const controls = useFadingControls();
  const camera = useFlatCamera(panorama.tilePyramid.geometry, viewport);
  return <StageWithControls {...props} camera={camera} controls={controls} />;
};
