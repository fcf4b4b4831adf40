import type {SkImage} from '@shopify/react-native-skia';
import {useEffect, useState, type FC} from 'react';
import {scheduleOnUI} from 'react-native-worklets';
import type {Viewport} from '../../domain/rect';
import {useIsScreenVisible} from '../../helpers/navigation';
import {useServices} from '../../helpers/services';
import {useSetting} from '../../store/hooks';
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

/** Nobody touches the screen in motion mode, so the system would lock it. */
const useKeepAwake = (isEnabled: boolean): void => {
  const {keepAwake} = useServices();
  const isAllowed = useSetting('keepAwake');
  const isVisible = useIsScreenVisible();
  useEffect(() => {
    if (isEnabled && isAllowed && isVisible) {
      const lock = keepAwake.acquireLock();
      return () => lock.remove();
    }
  }, [isAllowed, isEnabled, isVisible, keepAwake]);
};

/** Looks around from the middle of a spherical or cylindrical panorama. */
export const SpherePanoramaView: FC<PanoramaViewProps> = ({
  panorama,
  baseImage,
  viewport,
  hasTabBar,
}) => {
  const {tilePyramid} = panorama;
  const controls = useFadingControls();
  const camera = useSphereCamera(tilePyramid.geometry, viewport);
  const [mode, setMode] = useState<LookMode>('drag');
  const hasSensor = useDeviceMotion(camera, mode === 'motion');
  useKeepAwake(hasSensor && mode === 'motion');

  return (
    <>
      <PanoramaStage
        pyramid={tilePyramid}
        baseImage={baseImage}
        viewport={viewport}
        camera={camera}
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
  const controls = useFadingControls();
  const camera = useFlatCamera(tilePyramid.geometry, viewport);
  return (
    <>
      <PanoramaStage
        pyramid={tilePyramid}
        baseImage={baseImage}
        viewport={viewport}
        camera={camera}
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
