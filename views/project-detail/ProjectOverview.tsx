import {useState, type FC, type ReactNode} from 'react';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {Screen} from '../../components/layout/Screen';
import {Notice} from '../../components/Notice';
import {ConfirmSheet} from '../../components/overlays/ConfirmSheet';
import type {ProjectDocument} from '../../domain/project';
import {findGroupPanoramas, isPanoramaOutdated} from '../../domain/stitchJobs';
import {useShowErrorToast} from '../../helpers/errorToast';
import {useTranslate} from '../../helpers/locale';
import {useAppDispatch} from '../../store/hooks';
import {stitchProject} from '../../store/stitching/stitches';
import {useFrameSections} from '../project-frames/useFrameSections';
import {FrameGridPreview} from './FrameGridPreview';
import {FrameNotices} from './FrameNotices';
import {messages} from './messages';
import {ProblemNotices} from './ProblemNotices';
import {ResultCard} from './ResultCard';
import {StitchFooter} from './StitchFooter';
import {StitchOptionsForm} from './StitchOptionsForm';
import {useStitchForm} from './useStitchForm';

/** A project that has its frames: its results, its frames by group, and the options of the next stitch. */
export const ProjectOverview: FC<{
  document: ProjectDocument;
  header: ReactNode;
}> = ({document, header}) => {
  const translate = useTranslate(messages);
  const dispatch = useAppDispatch();
  const showErrorToast = useShowErrorToast();
  const form = useStitchForm(document);
  const sections = useFrameSections(document);
  const [unconfirmedStitch, setUnconfirmedStitch] = useState<{
    groupId: string | null;
  } | null>(null);
  const {project, panoramas} = document;
  const {groups = []} = form;
  // Assumed until the frames are aligned.
  const hasOverlap = form.groups?.length !== 0;
  const hasSeveralGroups = groups.length > 1;

  const panoramasByGroup = new Map(
    hasSeveralGroups
      ? groups.map(group => [group.id, findGroupPanoramas(document, group)])
      : [],
  );
  const getPanoramas = (groupId: string | null) =>
    groupId === null ? [] : panoramasByGroup.get(groupId) ?? [];
  const leadingPanoramas = panoramas.filter(
    panorama => ![...panoramasByGroup.values()].flat().includes(panorama),
  );

  const isOutdated = panoramas.some(panorama =>
    isPanoramaOutdated(document, panorama),
  );
  const isFinished =
    project.status === 'stitched' &&
    !isOutdated &&
    panoramas.length === groups.length;

  const startStitch = (groupId: string | null) =>
    dispatch(stitchProject(project.id, form.options, groupId)).catch(
      showErrorToast,
    );
  const requestStitch = (groupId: string | null) =>
    (groupId === null ? panoramas : getPanoramas(groupId)).some(
      ({isEdited}) => isEdited,
    )
      ? setUnconfirmedStitch({groupId})
      : startStitch(groupId);

  return (
    <Screen
      header={header}
      footer={
        <StitchFooter
          document={document}
          form={form}
          isPrimary={!isFinished && hasOverlap}
          onStitch={() => requestStitch(null)}
        />
      }>
      <ProblemNotices document={document} form={form} />
      {isOutdated && (
        <Notice
          tone="accent"
          icon="sync"
          title={translate('outdatedTitle')}
          body={translate('outdatedBody')}
        />
      )}
      {leadingPanoramas.map(panorama => (
        <ResultCard
          key={panorama.id}
          project={project}
          panorama={panorama}
          isPrimary={isFinished}
        />
      ))}
      {hasSeveralGroups && panoramas.length === 0 && (
        <Notice
          tone="accent"
          icon="appstore"
          title={translate('groupsFound', {count: groups.length})}
          body={translate('groupsFoundBody')}
        />
      )}
      {sections.map(section => (
        <View key={section.groupId ?? section.stacks[0].number}>
          <FrameGridPreview
            projectId={project.id}
            section={section}
            maxRowCount={
              sections.length === 1 && panoramas.length === 0 ? 2 : 1
            }>
            {getPanoramas(section.groupId).map(panorama => (
              <ResultCard
                key={panorama.id}
                project={project}
                panorama={panorama}
                isPrimary={false}
              />
            ))}
          </FrameGridPreview>
          {hasSeveralGroups && section.groupId !== null && (
            <Button
              label={translate('stitchGroup')}
              variant="plain"
              onPress={() => requestStitch(section.groupId)}
            />
          )}
        </View>
      ))}
      <FrameNotices
        document={document}
        stacks={sections.flatMap(({stacks}) => stacks)}
      />
      {hasOverlap && <StitchOptionsForm form={form} />}
      <ConfirmSheet
        isVisible={unconfirmedStitch !== null}
        title={translate('replaceTitle')}
        body={translate('replaceBody')}
        confirmLabel={translate('replace')}
        onConfirm={() => startStitch(unconfirmedStitch?.groupId ?? null)}
        onClose={() => setUnconfirmedStitch(null)}
      />
    </Screen>
  );
};
