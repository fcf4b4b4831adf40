import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type FC,
  type ReactNode,
} from 'react';
import {IconButton} from '../../components/icons/IconButton';
import {Screen} from '../../components/layout/Screen';
import {TopBar} from '../../components/layout/TopBar';
import type {ProjectDocument, ProjectStatus} from '../../domain/project';
import {getCurrentAlignment} from '../../domain/projectDocument';
import {useTranslate} from '../../helpers/locale';
import {useIsScreenVisible, useNavigator} from '../../helpers/navigation';
import type {ScreenParams} from '../../services/navigation';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectProjectSummary} from '../../store/projects/selectors';
import {useProject} from '../../store/projects/useProject';
import {prepareProject} from '../../store/stitching/stitches';
import {ProjectSheets, type ProjectSheetName} from '../projects/ProjectSheets';
import {messages} from './messages';
import {ProjectOverview} from './ProjectOverview';
import {StitchProgressView} from './StitchProgressView';
import {UnavailableProject} from './UnavailableProject';
import {RigImportPrompt, UnfinishedCapture} from './UnreadyProject';
import {useAddFramesAction} from './useAddFramesAction';

const VIEWS: Record<
  ProjectStatus,
  FC<{document: ProjectDocument; header: ReactNode}>
> = {
  draft: RigImportPrompt,
  capturing: UnfinishedCapture,
  ready: ProjectOverview,
  stitching: StitchProgressView,
  stitched: ProjectOverview,
  failed: ProjectOverview,
};

/** A stitch that failed before it had any alignment would only fail again. */
const needsPreparation = (document: ProjectDocument): boolean => {
  const {status} = document.project;
  const isIdle =
    status === 'ready' ||
    status === 'stitched' ||
    (status === 'failed' && !!document.alignment);
  return isIdle && !getCurrentAlignment(document);
};

/** Aligns the frames while the user looks at the options. */
const usePreparation = (
  projectId: string,
  document: ProjectDocument | undefined,
): void => {
  const dispatch = useAppDispatch();
  const isVisible = useIsScreenVisible();
  const isNeeded = isVisible && !!document && needsPreparation(document);
  useEffect(() => {
    if (isNeeded) {
      dispatch(prepareProject(projectId));
    }
  }, [dispatch, isNeeded, projectId]);
};

/** Opens the Editor when a stitch of one panorama ends in view. Several results are shown side by side instead. */
const useEditorAfterStitch = (document: ProjectDocument | undefined): void => {
  const navigator = useNavigator();
  const isVisible = useIsScreenVisible();
  const projectId = document?.project.id;
  const panoramaId = document?.panoramas.at(-1)?.id;
  const hasLoaded = useRef(false);
  const openEditor = useEffectEvent((params: ScreenParams['editor']) => {
    if (isVisible && document?.jobs.length === 1) {
      navigator.push({name: 'editor', params});
    }
  });
  useEffect(() => {
    if (hasLoaded.current && projectId && panoramaId) {
      openEditor({projectId, panoramaId});
    }
    hasLoaded.current = projectId !== undefined;
  }, [panoramaId, projectId]);
};

export const ProjectDetail: FC<ScreenParams['projectDetail']> = ({
  projectId,
}) => {
  const translate = useTranslate(messages);
  const navigator = useNavigator();
  const {document, errorCode} = useProject(projectId);
  const summary = useAppSelector(state =>
    selectProjectSummary(state, projectId),
  );
  const addFramesAction = useAddFramesAction(document);
  const [sheetName, setSheetName] = useState<ProjectSheetName | null>(null);
  usePreparation(projectId, document);
  useEditorAfterStitch(document);

  const header = (
    <TopBar
      title={summary?.name ?? ''}
      action={
        summary && (
          <IconButton
            icon="ellipsis"
            variant="plain"
            accessibilityLabel={translate('menu')}
            onPress={() => setSheetName('menu')}
          />
        )
      }
    />
  );
  const StatusView = document && VIEWS[document.project.status];
  return (
    <>
      {StatusView ? (
        <StatusView document={document} header={header} />
      ) : (
        <Screen header={header}>
          {errorCode && (
            <UnavailableProject projectId={projectId} errorCode={errorCode} />
          )}
        </Screen>
      )}
      {summary && (
        <ProjectSheets
          project={summary}
          sheetName={sheetName}
          onChangeSheet={setSheetName}
          extraActions={
            addFramesAction && StatusView === ProjectOverview
              ? [addFramesAction]
              : []
          }
          onDeleted={navigator.pop}
        />
      )}
    </>
  );
};
