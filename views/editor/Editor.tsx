import type {FC} from 'react';
import {Button} from '../../components/Button';
import {Screen} from '../../components/layout/Screen';
import {StateMessage} from '../../components/layout/StateMessage';
import {TopBar} from '../../components/layout/TopBar';
import {useTranslate} from '../../helpers/locale';
import {useNavigator} from '../../helpers/navigation';
import {commonMessages, errorMessages} from '../../i18n/messages';
import type {ScreenParams} from '../../services/navigation';
import {useProject} from '../../store/projects/useProject';
import {messages} from './messages';
import {PanoramaEditor} from './PanoramaEditor';

export const Editor: FC<ScreenParams['editor']> = ({projectId, panoramaId}) => {
  const navigator = useNavigator();
  const translate = useTranslate(messages);
  const translateCommon = useTranslate(commonMessages);
  const translateError = useTranslate(errorMessages);
  const {document, errorCode} = useProject(projectId);
  const panorama = document?.panoramas.find(({id}) => id === panoramaId);

  if (panorama) {
    return <PanoramaEditor projectId={projectId} panorama={panorama} />;
  }
  const isLoading = !document && !errorCode;
  return (
    <Screen header={<TopBar title={translate('title')} />}>
      {!isLoading && (
        <StateMessage
          icon="file-exclamation"
          tone="error"
          title={translateError(errorCode ?? 'fileNotFound')}
          body={translate('missingBody')}>
          <Button label={translateCommon('close')} onPress={navigator.pop} />
        </StateMessage>
      )}
    </Screen>
  );
};
