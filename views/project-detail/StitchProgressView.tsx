import {useState, type FC, type ReactNode} from 'react';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {Icon} from '../../components/icons/Icon';
import {Screen} from '../../components/layout/Screen';
import {SectionLabel} from '../../components/layout/SectionLabel';
import {useIsShortWindow} from '../../components/layout/useViewport';
import {ConfirmSheet} from '../../components/overlays/ConfirmSheet';
import {TaskProgress} from '../../components/TaskProgress';
import {Text} from '../../components/Text';
import type {ProjectDocument} from '../../domain/project';
import {listIncludedFrames} from '../../domain/projectDocument';
import {isJobActive} from '../../domain/stitching';
import {useShowErrorToast} from '../../helpers/errorToast';
import {useTranslate} from '../../helpers/locale';
import {createThemedStyles, RADII, SPACING} from '../../helpers/theme';
import {commonMessages, stageMessages} from '../../i18n/messages';
import type {EngineStage} from '../../services/engine/protocol';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {
  selectStitchProgress,
  type StitchProgress,
} from '../../store/stitching/slice';
import {cancelStitch} from '../../store/stitching/stitches';
import {FormingPanorama} from './FormingPanorama';
import {messages} from './messages';

const LISTED_STAGES: EngineStage[] = [
  'matching',
  'aligning',
  'fusing',
  'seaming',
  'blending',
  'saving',
];
const SECONDS_STEP = 5;

const useTimeHint = (progress: StitchProgress | undefined): string => {
  const translate = useTranslate(messages);
  if (!progress) {
    return translate('waitingHint');
  }
  if (progress.remainingMs === null) {
    return translate('estimatingTime');
  }
  const remainingS =
    Math.max(1, Math.ceil(progress.remainingMs / 1000 / SECONDS_STEP)) *
    SECONDS_STEP;
  return remainingS < 60
    ? translate('secondsLeft', {count: remainingS})
    : translate('minutesLeft', {count: Math.round(remainingS / 60)});
};

const StageRow: FC<{label: string; isDone: boolean; isCurrent: boolean}> = ({
  label,
  isDone,
  isCurrent,
}) => {
  const styles = useStyles();
  return (
    <View style={styles.stage}>
      <View style={styles.marker}>
        {isDone ? (
          <Icon name="check" size={16} color="accent" />
        ) : (
          <View style={[styles.dot, isCurrent && styles.currentDot]} />
        )}
      </View>
      <Text color={isCurrent ? 'text' : 'secondaryText'}>{label}</Text>
    </View>
  );
};

export const StitchProgressView: FC<{
  document: ProjectDocument;
  header: ReactNode;
}> = ({document, header}) => {
  const styles = useStyles();
  const translate = useTranslate(messages);
  const translateCommon = useTranslate(commonMessages);
  const translateStage = useTranslate(stageMessages);
  const dispatch = useAppDispatch();
  const showErrorToast = useShowErrorToast();
  const [isConfirmingCancel, setIsConfirmingCancel] = useState(false);
  const isShortWindow = useIsShortWindow();
  const {project, jobs} = document;
  const progress = useAppSelector(state =>
    selectStitchProgress(state, project.id),
  );

  const jobIndex = jobs.findIndex(isJobActive);
  const {groupId} = jobs[jobIndex];
  const frames = listIncludedFrames(document).filter(
    frame => groupId === null || frame.groupId === groupId,
  );
  const isHdr = frames.some(({exposureIndex}) => exposureIndex > 0);
  const stages = LISTED_STAGES.filter(stage => isHdr || stage !== 'fusing');
  // Reading the frames counts as the start of matching them.
  const stageIndex = progress
    ? Math.max(0, stages.indexOf(progress.stage))
    : -1;

  return (
    <Screen
      header={header}
      footer={
        <Button
          label={translateCommon('cancel')}
          variant="secondary"
          onPress={() => setIsConfirmingCancel(true)}
        />
      }>
      <View style={styles.content}>
        <View style={styles.picture}>
          {jobs.length > 1 && (
            <SectionLabel
              label={translate('jobNumber', {
                number: jobIndex + 1,
                count: jobs.length,
              })}
            />
          )}
          <FormingPanorama
            frames={frames.filter(({exposureIndex}) => exposureIndex === 0)}
            previewPath={progress?.previewPath ?? null}
            renderedFraction={progress?.renderedFraction ?? 0}
          />
        </View>
        <TaskProgress
          title={
            progress ? translateStage(progress.stage) : translate('waiting')
          }
          fraction={progress?.fraction ?? 0}
          hint={useTimeHint(progress)}
        />
        {!isShortWindow && (
          <View aria-hidden style={styles.stages}>
            {stages.map((stage, index) => (
              <StageRow
                key={stage}
                label={translateStage(stage)}
                isDone={index < stageIndex}
                isCurrent={index === stageIndex}
              />
            ))}
          </View>
        )}
      </View>
      <ConfirmSheet
        isVisible={isConfirmingCancel}
        title={translate('cancelTitle')}
        body={translate('cancelBody')}
        confirmLabel={translate('cancelConfirm')}
        dismissLabel={translate('cancelDismiss')}
        onConfirm={() =>
          dispatch(cancelStitch(project.id)).catch(showErrorToast)
        }
        onClose={() => setIsConfirmingCancel(false)}
      />
    </Screen>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  content: {flexGrow: 1, justifyContent: 'center', gap: SPACING.xl},
  picture: {gap: SPACING.s},
  stages: {gap: SPACING.m},
  stage: {flexDirection: 'row', alignItems: 'center', gap: SPACING.m},
  marker: {width: 16, alignItems: 'center'},
  dot: {
    width: 8,
    height: 8,
    borderRadius: RADII.round,
    backgroundColor: colors.track,
  },
  currentDot: {backgroundColor: colors.accent},
}));
