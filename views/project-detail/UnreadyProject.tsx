import type {FC, ReactNode} from 'react';
import {Button} from '../../components/Button';
import {Screen} from '../../components/layout/Screen';
import {StateMessage} from '../../components/layout/StateMessage';
import {Notice} from '../../components/Notice';
import {MIN_TARGET_COUNT} from '../../domain/capture/plan';
import {isCaptured} from '../../domain/capture/targets';
import type {ProjectDocument} from '../../domain/project';
import {useShowErrorToast} from '../../helpers/errorToast';
import {useTranslate} from '../../helpers/locale';
import {useNavigator} from '../../helpers/navigation';
import {finishCapture} from '../../store/capture/captureProject';
import {useAppDispatch} from '../../store/hooks';
import {useFrameSections} from '../project-frames/useFrameSections';
import {FrameGridPreview} from './FrameGridPreview';
import {messages} from './messages';

interface UnreadyProjectProps {
  document: ProjectDocument;
  header: ReactNode;
}

export const RigImportPrompt: FC<UnreadyProjectProps> = ({
  document: {project, targets},
  header,
}) => {
  const translate = useTranslate(messages);
  const navigator = useNavigator();
  const openImport = () =>
    navigator.push({
      name: 'import',
      params: {source: 'photos', projectId: project.id},
    });
  return (
    <Screen
      header={header}
      footer={
        <Button
          label={translate('importPhotos')}
          icon="picture"
          onPress={openImport}
        />
      }>
      <StateMessage
        icon="camera"
        title={translate('rigTitle')}
        body={translate('rigBody', {count: targets.filter(isCaptured).length})}
      />
    </Screen>
  );
};

export const UnfinishedCapture: FC<UnreadyProjectProps> = ({
  document,
  header,
}) => {
  const translate = useTranslate(messages);
  const navigator = useNavigator();
  const dispatch = useAppDispatch();
  const showErrorToast = useShowErrorToast();
  const sections = useFrameSections(document);
  const {
    project: {id: projectId},
    targets,
  } = document;
  const capturedCount = targets.filter(isCaptured).length;
  const title = translate('unfinishedTitle');
  const body = translate('unfinishedBody', {
    capturedCount,
    targetCount: targets.length,
  });
  return (
    <Screen
      header={header}
      footer={
        <>
          <Button
            label={translate('continueCapture')}
            icon="camera"
            onPress={() =>
              navigator.push({name: 'capture', params: {projectId}})
            }
          />
          {capturedCount >= MIN_TARGET_COUNT && (
            <Button
              label={translate('finishCapture')}
              variant="secondary"
              onPress={() =>
                dispatch(finishCapture(projectId)).catch(showErrorToast)
              }
            />
          )}
        </>
      }>
      {sections.length === 0 ? (
        <StateMessage icon="camera" title={title} body={body} />
      ) : (
        <Notice icon="camera" title={title} body={body} />
      )}
      {sections.map(section => (
        <FrameGridPreview
          key={section.label}
          projectId={projectId}
          section={section}
          maxRowCount={3}
        />
      ))}
    </Screen>
  );
};
