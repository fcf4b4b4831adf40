import type {App} from '../../store/launchApp';
import type {SimulatedLibrary} from './library/simulatedLibrary';
import type {PreviewNavigation} from './navigation/navigationState';
import type {Observable} from './observable';
import type {Simulation} from './simulation';

/** The running preview, as the panel and the browser flows reach it. */
export interface Preview extends Simulation {
  app: App;
  navigation: PreviewNavigation;
  library: SimulatedLibrary;
  lastEvent: Observable<{description: string}>;
}

declare global {
  interface Window {
    cyclora: Preview;
  }
}
