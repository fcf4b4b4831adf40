import type {Simulator} from '../simulation/simulator';
import type {ObservablePlacement} from './camera/placement';
import type {ObservableControls} from './controls';
import type {RemoteFiles} from './remoteFiles';
import type {SimulationCache} from './simulationCache';

/** What the simulated camera and photo library share. */
export interface Simulation {
  controls: ObservableControls;
  placement: ObservablePlacement;
  files: RemoteFiles;
  simulator: Simulator;
  getCachedDirectory: SimulationCache;
}
