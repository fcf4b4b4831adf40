import type {Pose} from '../../domain/geometry';
import type {CaptureSetupState} from '../../store/capture/setupSlice';
import {
  coverageChanged,
  planarSetupChanged,
} from '../../store/capture/setupSlice';
import type {Phone} from './phone';

/** Sets the values of the setup screen's sliders. */
export const changeCaptureSetup = (
  phone: Phone,
  setup: {[Key in 'coverage' | 'planar']?: Partial<CaptureSetupState[Key]>},
): Promise<void> =>
  phone.page.evaluate(
    actions =>
      actions.forEach(action => window.cyclora.app.store.dispatch(action)),
    [
      coverageChanged(setup.coverage ?? {}),
      planarSetupChanged(setup.planar ?? {}),
    ],
  );

/** Goes from the setup screen through the first-use guidance to the camera. */
export const startFirstCapture = async (phone: Phone): Promise<void> => {
  await phone.tap('Start');
  await phone.tap('Got it');
};

/** Follows the dots until `count` targets are captured, and stays on the last of them. */
export const captureTargets = (phone: Phone, count: number): Promise<void> =>
  phone.page.evaluate(
    expectedCount =>
      new Promise<void>(resolve => {
        const {app, controls} = window.cyclora;
        controls.update({followsTargets: true});
        const unsubscribe = app.store.subscribe(() => {
          const {captureSession, projectDocuments} = app.store.getState();
          const targets =
            projectDocuments[captureSession.projectId ?? '']?.targets ?? [];
          if (
            targets.filter(({state}) => state === 'captured').length >=
            expectedCount
          ) {
            controls.update({followsTargets: false});
            unsubscribe();
            resolve();
          }
        });
      }),
    count,
  );

export const aimPhone = (phone: Phone, pose: Partial<Pose>): Promise<void> =>
  phone.page.evaluate(change => {
    const {placement} = window.cyclora;
    placement.update({pose: {...placement.get().pose, ...change}});
  }, pose);

export const waitForLiveView = ({page}: Phone): Promise<void> =>
  page.getByTestId('live-view').filter({visible: true}).first().waitFor();
