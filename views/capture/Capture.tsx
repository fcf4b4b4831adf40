import {useState, type FC, type ReactNode} from 'react';
import {Button} from '../../components/Button';
import {Screen} from '../../components/layout/Screen';
import {StateMessage} from '../../components/layout/StateMessage';
import {TopBar} from '../../components/layout/TopBar';
import {chooseLens} from '../../domain/capture/setup';
import {useTranslate} from '../../helpers/locale';
import {useNavigator} from '../../helpers/navigation';
import {commonMessages, tabMessages} from '../../i18n/messages';
import type {ScreenParams} from '../../services/navigation';
import {isCaptureDocument} from '../../store/capture/captureGrid';
import {useProject} from '../../store/projects/useProject';
import {CameraAccessMessage, PHOTO_IMPORT_ROUTE} from './CameraAccessMessage';
import {CaptureView} from './CaptureView';
import {accessMessages} from './messages';
import {useCameraAccess} from './useCameraAccess';
import {useEmptyCaptureCleanup} from './useEmptyCaptureCleanup';

/** Shows the camera once the project, the permission and the motion sensor are all there. */
export const Capture: FC<ScreenParams['capture']> = ({
  projectId,
  retakeTargetId = null,
}) => {
  const navigator = useNavigator();
  const translate = useTranslate(accessMessages);
  const translateCommon = useTranslate(commonMessages);
  const translateTab = useTranslate(tabMessages);
  const {document, errorCode} = useProject(projectId);
  const {access, requestAccess} = useCameraAccess();
  const [endReason, setEndReason] = useState<'noMotion' | 'discarded' | null>(
    null,
  );
  useEmptyCaptureCleanup(projectId);

  const renderMessage = (message: ReactNode): ReactNode => (
    <Screen header={<TopBar title={translateTab('capture')} />}>
      {message}
    </Screen>
  );

  if (endReason === 'discarded' || !access || (!document && !errorCode)) {
    return <Screen />;
  }
  if (!isCaptureDocument(document)) {
    return renderMessage(
      <StateMessage
        icon="file-exclamation"
        tone="error"
        title={translate('missingTitle')}
        body={translate('missingBody')}>
        <Button label={translateCommon('close')} onPress={navigator.pop} />
      </StateMessage>,
    );
  }
  if (access.status !== 'granted') {
    return renderMessage(
      <CameraAccessMessage status={access.status} onRequest={requestAccess} />,
    );
  }
  if (endReason === 'noMotion') {
    return renderMessage(
      <StateMessage
        icon="compass"
        tone="warning"
        title={translate('noMotionTitle')}
        body={translate('noMotionBody')}>
        <Button
          label={translate('importInstead')}
          onPress={() => navigator.openTab('projects', PHOTO_IMPORT_ROUTE)}
        />
      </StateMessage>,
    );
  }
  return (
    <CaptureView
      document={document}
      lens={chooseLens(access.lenses, document.captureSettings.lensId)}
      retakeTargetId={retakeTargetId}
      onMotionUnavailable={() => setEndReason('noMotion')}
      onDiscard={() => setEndReason('discarded')}
    />
  );
};
