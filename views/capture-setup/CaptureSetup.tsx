import type {FC} from 'react';
import {SegmentedControl} from '../../components/forms/SegmentedControl';
import {Screen} from '../../components/layout/Screen';
import {TitleBar} from '../../components/layout/TitleBar';
import {CAPTURE_MODES} from '../../domain/capture/model';
import {useTranslate} from '../../helpers/locale';
import {captureModeMessages, tabMessages} from '../../i18n/messages';
import {
  choicesChanged,
  selectCaptureChoices,
} from '../../store/capture/setupSlice';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {CameraAccessMessage} from '../capture/CameraAccessMessage';
import {useCameraAccess} from '../capture/useCameraAccess';
import {messages} from './messages';
import {PhotoSetupForm} from './PhotoSetupForm';
import {RigSetupForm} from './RigSetupForm';

export const CaptureSetup: FC = () => {
  const dispatch = useAppDispatch();
  const translate = useTranslate(messages);
  const translateTab = useTranslate(tabMessages);
  const translateMode = useTranslate(captureModeMessages);
  const {captureMode} = useAppSelector(selectCaptureChoices);
  const {access, requestAccess} = useCameraAccess();
  const header = <TitleBar title={translateTab('capture')} />;

  if (access?.status !== 'granted') {
    return (
      <Screen header={header}>
        {access && (
          <CameraAccessMessage
            status={access.status}
            onRequest={requestAccess}
          />
        )}
      </Screen>
    );
  }

  const modeControl = (
    <SegmentedControl
      accessibilityLabel={translate('mode')}
      options={CAPTURE_MODES.map(value => ({
        value,
        label: translateMode(value),
      }))}
      value={captureMode}
      onChange={mode => dispatch(choicesChanged({captureMode: mode}))}
    />
  );
  const formProps = {header, modeControl, lenses: access.lenses};
  return captureMode === 'rig' ? (
    <RigSetupForm {...formProps} />
  ) : (
    <PhotoSetupForm {...formProps} isPlanar={captureMode === 'planar'} />
  );
};
