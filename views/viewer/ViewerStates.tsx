import type {FC} from 'react';
import {Button} from '../../components/Button';
import {Screen} from '../../components/layout/Screen';
import {StateMessage} from '../../components/layout/StateMessage';
import {TaskScreen} from '../../components/layout/TaskScreen';
import {TopBar} from '../../components/layout/TopBar';
import type {ErrorCode} from '../../domain/errors';
import {useTranslate} from '../../helpers/locale';
import {useNavigator} from '../../helpers/navigation';
import {commonMessages, errorMessages} from '../../i18n/messages';
import {messages} from './messages';
import {useLibraryPicker} from './useLibraryPicker';

/** Leaving the screen cancels the work. */
export const PreparingState: FC<{name: string; fraction: number}> = ({
  name,
  fraction,
}) => {
  const navigator = useNavigator();
  const translate = useTranslate(messages);
  return (
    <TaskScreen
      screenTitle={name}
      title={translate('preparing')}
      hint={translate('preparingDetail')}
      fraction={fraction}
      onCancel={navigator.pop}
    />
  );
};

interface ViewerFailureProps {
  errorCode: ErrorCode;
  hint: 'projectHint' | 'recentHint';
}

export const ViewerFailure: FC<ViewerFailureProps> = ({errorCode, hint}) => {
  const navigator = useNavigator();
  const translate = useTranslate(messages);
  const translateCommon = useTranslate(commonMessages);
  const translateError = useTranslate(errorMessages);
  return (
    <Screen header={<TopBar title={translate('panorama')} />}>
      <StateMessage
        icon="file-exclamation"
        tone="error"
        title={translateError(errorCode)}
        body={translate(hint)}>
        <Button label={translateCommon('close')} onPress={navigator.pop} />
      </StateMessage>
    </Screen>
  );
};

interface LibraryFileFailureProps {
  name: string;
  errorCode: ErrorCode;
  screenName: 'viewer' | 'tabViewer';
}

export const LibraryFileFailure: FC<LibraryFileFailureProps> = ({
  name,
  errorCode,
  screenName,
}) => {
  const navigator = useNavigator();
  const translate = useTranslate(messages);
  const translateError = useTranslate(errorMessages);
  const {pickPanorama} = useLibraryPicker(source =>
    navigator.replace({name: screenName, params: {source}}),
  );
  return (
    <Screen header={<TopBar title={name} />}>
      <StateMessage
        icon="file-exclamation"
        tone="error"
        title={translateError(errorCode)}
        body={translate(
          errorCode === 'notEnoughStorage' ? 'storageHint' : 'unreadableHint',
        )}>
        <Button
          label={translate('chooseAnother')}
          icon="picture"
          onPress={pickPanorama}
        />
      </StateMessage>
    </Screen>
  );
};
