import {useState, type FC} from 'react';
import {addSampleProjects} from '../../sampleProjects';
import {SCENE_NAMES} from '../../simulation/scenes';
import {aimWithDrag} from '../camera/aimingInput';
import type {Controls} from '../controls';
import {useObservable} from '../observable';
import type {Preview} from '../preview';
import {ChoiceField, FlagField, listChoices} from './fields';

const ENGINE_FAILURES: Record<string, Controls['engineFailure']> = {
  none: null,
  'no overlap': {type: 'buildModel', code: 'noOverlap'},
  'full disk': {type: 'renderPanorama', code: 'notEnoughStorage'},
};

const rotatePhone = (): void => {
  const frame = window.frameElement as HTMLIFrameElement;
  [frame.width, frame.height] = [frame.height, frame.width];
};

const resetApp = async (): Promise<void> => {
  await fetch('/reset', {method: 'POST'});
  parent.location.reload();
};

const AimPad: FC<Pick<Preview, 'placement'>> = ({placement}) => {
  const {yawDeg, pitchDeg} = useObservable(placement).pose;
  return (
    <div
      className="aim-pad"
      onPointerDown={({currentTarget, pointerId}) =>
        currentTarget.setPointerCapture(pointerId)
      }
      onPointerMove={event => aimWithDrag(event, placement)}>
      yaw {yawDeg.toFixed(1)}°, pitch {pitchDeg.toFixed(1)}°
    </div>
  );
};

const SampleProjectsButton: FC<Preview> = preview => {
  const [isAdding, setIsAdding] = useState(false);
  const addProjects = async (): Promise<void> => {
    setIsAdding(true);
    preview.navigation.openTab('projects');
    await addSampleProjects(preview).finally(() => setIsAdding(false));
  };
  return (
    <button disabled={isAdding} onClick={addProjects}>
      {isAdding ? 'Adding projects…' : 'Sample projects'}
    </button>
  );
};

/** Controls the simulated phone from outside its screen. */
export const Panel: FC<Preview> = preview => {
  const {controls, placement, navigation, lastEvent} = preview;
  const scenes = listChoices(
    [...new Set([useObservable(controls).scene, ...SCENE_NAMES])].sort(),
  );
  return (
    <>
      <h1>Simulated phone</h1>
      <p>
        Aim by dragging the pad or the capture screen, or with the arrow keys.
      </p>
      <AimPad placement={placement} />
      <FlagField
        controls={controls}
        name="followsTargets"
        label="Visit every target"
      />

      <h2>Camera</h2>
      <ChoiceField
        controls={controls}
        name="scene"
        label="Scene"
        choices={scenes}
      />
      <ChoiceField
        controls={controls}
        name="deviceProfile"
        label="Phone"
        choices={{
          'three lenses, 48 MP': 'threeLenses',
          'one lens, 12 MP': 'oneLens',
        }}
      />
      <ChoiceField
        controls={controls}
        name="deliveredScale"
        label="Delivered size"
        choices={{'as requested': 1, 'half the side': 0.5}}
      />
      <ChoiceField
        controls={controls}
        name="cameraStatus"
        label="State"
        choices={listChoices(['ready', 'interrupted', 'failed'])}
      />
      <FlagField
        controls={controls}
        name="driftsInNextPhoto"
        label="Drift in the next photo"
      />
      <FlagField
        controls={controls}
        name="blursNextPhoto"
        label="Blur the next photo"
      />
      <FlagField
        controls={controls}
        name="isLensCovered"
        label="Cover the lens"
      />

      <h2>System</h2>
      <FlagField
        controls={controls}
        name="isMotionAvailable"
        label="Motion sensor"
      />
      <FlagField
        controls={controls}
        name="isInForeground"
        label="App in the foreground"
      />
      <ChoiceField
        controls={controls}
        name="cameraPermission"
        label="Camera access"
        choices={listChoices(['granted', 'denied'])}
      />
      <ChoiceField
        controls={controls}
        name="photosPermission"
        label="Photo access"
        choices={listChoices(['granted', 'limited', 'denied'])}
      />
      <ChoiceField
        controls={controls}
        name="freeBytes"
        label="Free space"
        choices={{'this disk': null, '300 MB': 300e6, '1 MB': 1e6}}
      />
      <ChoiceField
        controls={controls}
        name="engineFailure"
        label="Stitch failure"
        choices={ENGINE_FAILURES}
      />

      <h2>App</h2>
      <button onClick={navigation.pressBack}>Back</button>
      <button onClick={rotatePhone}>Rotate</button>
      <button onClick={() => parent.location.reload()}>
        Kill and relaunch
      </button>
      <SampleProjectsButton {...preview} />
      <button onClick={resetApp}>Reset</button>
      <p role="status">{useObservable(lastEvent).description}</p>
    </>
  );
};
