import {useEffect, useEffectEvent, type FC, type ReactNode} from 'react';
import {Button} from '../../components/Button';
import {Screen} from '../../components/layout/Screen';
import {StateMessage} from '../../components/layout/StateMessage';
import {TaskScreen} from '../../components/layout/TaskScreen';
import {TopBar} from '../../components/layout/TopBar';
import {Notice} from '../../components/Notice';
import type {ErrorCode} from '../../domain/errors';
import {useTranslate} from '../../helpers/locale';
import {useNavigator} from '../../helpers/navigation';
import {usePermissionStatus} from '../../helpers/permissions';
import {useServices} from '../../helpers/services';
import {commonMessages, errorMessages} from '../../i18n/messages';
import type {ScreenParams} from '../../services/navigation';
import {useImport} from '../../store/importing/useImport';
import {ImportSummary} from './ImportSummary';
import {messages} from './messages';

const FAILURE_ADVICE: Partial<Record<ErrorCode, keyof typeof messages>> = {
  notEnoughStorage: 'storageAdvice',
  noOverlap: 'videoOverlapAdvice',
};

export const Import: FC<ScreenParams['import']> = ({source, projectId}) => {
  const translate = useTranslate(messages);
  const translateCommon = useTranslate(commonMessages);
  const translateError = useTranslate(errorMessages);
  const navigator = useNavigator();
  const {permissions} = useServices();
  const {status: access, request: requestAccess} =
    usePermissionStatus('photos');
  const {state, pickAndImport, cancelImport} = useImport(source, projectId);

  const chooseFiles = async (): Promise<void> => {
    if ((await requestAccess()) !== 'denied') {
      await pickAndImport();
    }
  };
  const openProject = (importedProjectId: string): void =>
    projectId
      ? navigator.pop()
      : navigator.replace({
          name: 'projectDetail',
          params: {projectId: importedProjectId},
        });

  const handleMount = useEffectEvent(chooseFiles);
  useEffect(() => {
    handleMount();
  }, []);

  const outcome = state.phase === 'done' ? state.outcome : null;
  const importedProjectId = outcome?.projectId;
  const hasNothingToReport =
    source === 'photos' && outcome?.skippedFiles.length === 0;
  const handleCleanImport = useEffectEvent(openProject);
  useEffect(() => {
    if (importedProjectId && hasNothingToReport) {
      handleCleanImport(importedProjectId);
    }
  }, [hasNothingToReport, importedProjectId]);

  const renderScreen = (content: ReactNode, footer?: ReactNode) => (
    <Screen
      header={<TopBar title={translate(`${source}Title`)} />}
      footer={footer}>
      {content}
    </Screen>
  );
  const chooseButton = (
    <Button
      label={
        state.phase === 'picking'
          ? translate('openingLibrary')
          : translate(source === 'video' ? 'chooseVideo' : 'choosePhotos')
      }
      isDisabled={state.phase === 'picking'}
      onPress={chooseFiles}
    />
  );

  if (access === 'denied') {
    return renderScreen(
      <StateMessage
        icon="lock"
        title={translate('deniedTitle')}
        body={translate('deniedBody')}>
        <Button
          label={translateCommon('openSettings')}
          onPress={() => permissions.openSystemSettings()}
        />
      </StateMessage>,
    );
  }
  if (state.phase === 'importing') {
    return (
      <TaskScreen
        screenTitle={translate(`${source}Title`)}
        title={translate(`${source}Progress`)}
        fraction={state.fraction}
        hint={translate(`${source}ProgressHint`, {count: state.fileCount})}
        onCancel={cancelImport}
      />
    );
  }
  if (state.phase === 'failed') {
    return renderScreen(
      <StateMessage
        icon="exclamation-circle"
        tone="error"
        title={translateError(state.errorCode)}
        body={translate(FAILURE_ADVICE[state.errorCode] ?? 'failureAdvice')}
      />,
      chooseButton,
    );
  }
  if (outcome) {
    return renderScreen(
      !hasNothingToReport && (
        <ImportSummary source={source} outcome={outcome} />
      ),
      importedProjectId ? (
        <Button
          label={translate('continue')}
          onPress={() => openProject(importedProjectId)}
        />
      ) : (
        chooseButton
      ),
    );
  }
  return renderScreen(
    <StateMessage
      icon={source === 'video' ? 'video-camera' : 'picture'}
      title={translate(`${source}Heading`)}
      body={translate(`${source}Body`)}>
      {access === 'limited' && (
        <Notice
          tone="neutral"
          icon="info-circle"
          title={translate('limitedTitle')}
          body={translate('limitedBody')}
        />
      )}
    </StateMessage>,
    chooseButton,
  );
};
