import type {Lens} from '../../domain/capture/lens';
import type {Services} from '../../services/services';
import type {AppDispatch, RootState} from '../types';
import type {SessionStatus} from './sessionStatus';

/** What the parts of a capture session share. */
export interface SessionContext {
  dispatch: AppDispatch;
  getState: () => RootState;
  services: Services;
  lens: Lens;
  status: SessionStatus;
}
