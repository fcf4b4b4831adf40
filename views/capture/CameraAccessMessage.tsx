import type {FC} from 'react';
import {Button} from '../../components/Button';
import {StateMessage} from '../../components/layout/StateMessage';
import {useTranslate} from '../../helpers/locale';
import {useNavigator} from '../../helpers/navigation';
import {useServices} from '../../helpers/services';
import {commonMessages} from '../../i18n/messages';
import type {Route} from '../../services/navigation';
import {accessMessages} from './messages';
import type {CameraBlocker} from './useCameraAccess';

export const PHOTO_IMPORT_ROUTE: Route = {
  name: 'import',
  params: {source: 'photos'},
};

interface CameraAccessMessageProps {
  status: CameraBlocker;
  onRequest: () => void;
}

export const CameraAccessMessage: FC<CameraAccessMessageProps> = ({
  status,
  onRequest,
}) => {
  const navigator = useNavigator();
  const {permissions} = useServices();
  const translate = useTranslate(accessMessages);
  const translateCommon = useTranslate(commonMessages);
  const actions = {
    undetermined: {label: translate('continue'), onPress: onRequest},
    denied: {
      label: translateCommon('openSettings'),
      onPress: () => permissions.openSystemSettings(),
    },
    unavailable: {label: translateCommon('tryAgain'), onPress: onRequest},
  };
  return (
    <StateMessage
      icon="camera"
      tone={status === 'unavailable' ? 'error' : 'accent'}
      title={translate(`${status}Title`)}
      body={translate(status === 'unavailable' ? 'unavailableBody' : 'body')}>
      <Button {...actions[status]} />
      <Button
        variant="secondary"
        label={translate('importInstead')}
        onPress={() => navigator.openTab('projects', PHOTO_IMPORT_ROUTE)}
      />
    </StateMessage>
  );
};
