import type {FC} from 'react';
import {createRoot} from 'react-dom/client';
import {createStitcher} from '../../services/stitcher';
import {launchApp} from '../../store/launchApp';
import {CUSTOM_SCENE_PATH} from '../simulation/scenes';
import {createSimulator} from '../simulation/simulator';
import {aimWithDrag, aimWithKeys} from './camera/aimingInput';
import {createPlacement} from './camera/placement';
import {createSimulatedCamera} from './camera/simulatedCamera';
import {createSimulatedMotion} from './camera/simulatedMotion';
import {startTargetFollower} from './camera/targetFollower';
import {DEFAULT_CONTROLS, type Controls} from './controls';
import {LibraryPicker} from './library/LibraryPicker';
import {createSimulatedLibrary} from './library/simulatedLibrary';
import {
  createPreviewNavigation,
  getTopEntry,
} from './navigation/navigationState';
import {PhoneScreen} from './navigation/PhoneScreen';
import {createObservable, useObservable} from './observable';
import {Panel} from './panel/Panel';
import type {Preview} from './preview';
import {addEngineControls, connectEngine} from './remoteEngine';
import {createRemoteFiles} from './remoteFiles';
import {createSimulationCache} from './simulationCache';
import {createSystemStandIns} from './systemStandIns';

/** The query parameter `controls` holds initial values as JSON. */
const readInitialControls = (): Controls => ({
  ...DEFAULT_CONTROLS,
  ...JSON.parse(new URLSearchParams(location.search).get('controls') ?? '{}'),
});

const createPreview = async (): Promise<Preview> => {
  const controls = createObservable(readInitialControls());
  const files = createRemoteFiles(() => controls.get().freeBytes);
  const engine = await connectEngine();
  const simulation = {
    controls,
    files,
    placement: createPlacement(),
    simulator: createSimulator(engine),
    getCachedDirectory: createSimulationCache(files),
  };
  if (await files.exists(CUSTOM_SCENE_PATH)) {
    controls.update({scene: 'custom'});
  }

  const library = createSimulatedLibrary(simulation);
  const lastEvent = createObservable({description: ''});
  const app = await launchApp({
    ...createSystemStandIns(controls, files, description =>
      lastEvent.update({description}),
    ),
    cameraEngine: createSimulatedCamera(simulation),
    files,
    motionSource: createSimulatedMotion(simulation.placement, controls),
    photoLibrary: library,
    stitcher: addEngineControls(createStitcher(engine), controls),
  });
  return {
    ...simulation,
    app,
    library,
    lastEvent,
    navigation: createPreviewNavigation(),
  };
};

const Phone: FC<Preview> = ({app, navigation, library, controls}) => {
  const {request} = useObservable(library.picker);
  // A screen lists the lenses once, so another phone needs new screens.
  const {deviceProfile} = useObservable(controls);
  return (
    <PhoneScreen key={deviceProfile} app={app} navigation={navigation}>
      {request && <LibraryPicker library={library} request={request} />}
    </PhoneScreen>
  );
};

/** The app runs in a frame of phone size, and renders the panel into the page around that frame. */
export const startPreview = async (): Promise<void> => {
  const preview = await createPreview();
  const {navigation, placement} = preview;
  startTargetFollower(preview);
  aimWithKeys(window, placement);
  window.addEventListener('pointermove', event => {
    if (getTopEntry(navigation.get())?.route.name === 'capture') {
      aimWithDrag(event, placement);
    }
  });
  createRoot(document.getElementById('root') as HTMLElement).render(
    <Phone {...preview} />,
  );

  const panelElement = parent.document.getElementById('panel');
  if (panelElement) {
    aimWithKeys(parent, placement);
    createRoot(panelElement).render(<Panel {...preview} />);
  }
  window.cyclora = preview;
};
