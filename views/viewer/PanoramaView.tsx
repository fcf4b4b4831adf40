import type {SkImage} from '@shopify/react-native-skia';
import {useState, type FC} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {scheduleOnUI} from 'react-native-worklets';
import type {Viewport} from '../../domain/rect';
import {useKeepAwake} from '../../helpers/useKeepAwake';
import {Compass} from './Compass';
import {LookModeSwitch, type LookMode} from './LookModeSwitch';
import {PanoramaStage} from './PanoramaStage';
import {useDeviceMotion} from './useDeviceMotion';
import {useFadingControls} from './useFadingControls';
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

/** Looks around from the middle of a spherical or cylindrical panorama. */
export const SpherePanoramaView: FC<PanoramaViewProps> = ({
  panorama,
  baseImage,
  viewport,
  hasTabBar,
}) => {
  const {tilePyramid} = panorama;
  const insets = useSafeAreaInsets();
  const controls = useFadingControls();
  const camera = useSphereCamera(tilePyramid.geometry, viewport);
  const [mode, setMode] = useState<LookMode>('drag');
  const hasSensor = useDeviceMotion(camera, mode === 'motion');
  // Nobody touches the screen in motion mode, so the system would lock it.
  useKeepAwake(hasSensor && mode === 'motion');

  return (
    <>
      <PanoramaStage
        pyramid={tilePyramid}
        baseImage={baseImage}
        viewport={viewport}
        camera={camera}
        topInset={insets.top}
        onTap={controls.toggleControls}
      />
      <ViewerControls
        panorama={panorama}
        hasTabBar={hasTabBar}
        controls={controls}
        compass={
          <Compass
            view={camera.view}
            geometry={tilePyramid.geometry}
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
    </>
  );
};

/** Pans and zooms over a planar panorama. */
export const FlatPanoramaView: FC<PanoramaViewProps> = ({
  panorama,
  baseImage,
  viewport,
  hasTabBar,
}) => {
  const {tilePyramid} = panorama;
  const insets = useSafeAreaInsets();
  const controls = useFadingControls();
  const camera = useFlatCamera(tilePyramid.geometry, viewport);
  return (
    <>
      <PanoramaStage
        pyramid={tilePyramid}
        baseImage={baseImage}
        viewport={viewport}
        camera={camera}
        topInset={insets.top}
        onTap={controls.toggleControls}
      />
      <ViewerControls
        panorama={panorama}
        hasTabBar={hasTabBar}
        controls={controls}
      />
    </>
  );
};
