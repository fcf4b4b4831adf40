import type {FC} from 'react';
import {Button} from '../../components/Button';
import {Text} from '../../components/Text';
import type {Project, ProjectDocument} from '../../domain/project';
import {useFormatters, useTranslate} from '../../helpers/locale';
import {STEP_COSTS} from '../../services/stitching/pipeline';
import {useAppSelector} from '../../store/hooks';
import {
  selectAlignmentError,
  selectStitchProgress,
} from '../../store/stitching/slice';
import {FormatLimitOffer} from './FormatLimitOffer';
import {messages} from './messages';
import type {StitchForm} from './useStitchForm';

/** Keeps the line's height while there is nothing to say. */
const BLANK_LINE = '\u00a0';

const useEstimateText = (
  {id: projectId, status}: Project,
  {groups, estimate, options}: StitchForm,
): string => {
  const translate = useTranslate(messages);
  const {formatBytes, formatPercent, formatPixelSize} = useFormatters();
  const alignedFraction = useAppSelector(
    state =>
      (selectStitchProgress(state, projectId)?.fraction ?? 0) /
      STEP_COSTS.align,
  );
  const hasAlignmentFailed = useAppSelector(
    state => !!selectAlignmentError(state, projectId),
  );
  if (!groups && !hasAlignmentFailed && status !== 'failed') {
    return translate('analysing', {
      percent: formatPercent(100 * alignedFraction),
    });
  }
  if (!estimate) {
    return BLANK_LINE;
  }
  const {outputs} = estimate;
  const bytes = formatBytes(
    outputs.reduce((sum, {fileBytes}) => sum + fileBytes, 0),
  );
  return outputs.length > 1
    ? translate('groupsEstimate', {count: outputs.length, bytes})
    : translate(options.scalesToFit ? 'scaledEstimate' : 'estimate', {
        size: formatPixelSize(outputs[0].geometry),
        bytes,
      });
};

interface StitchFooterProps {
  document: ProjectDocument;
  form: StitchForm;
  isPrimary: boolean;
  onStitch: () => void;
}

export const StitchFooter: FC<StitchFooterProps> = ({
  document: {project, panoramas},
  form,
  isPrimary,
  onStitch,
}) => {
  const translate = useTranslate(messages);
  const count = form.groups?.length ?? 0;
  const firstLabel = translate(count > 1 ? 'stitchAll' : 'stitch', {count});
  const estimateText = useEstimateText(project, form);
  const exceededOutput = form.estimate?.outputs.find(
    ({exceededLimitPx}) => exceededLimitPx,
  );
  if (exceededOutput?.exceededLimitPx) {
    return (
      <FormatLimitOffer
        size={exceededOutput.geometry}
        limitPx={exceededOutput.exceededLimitPx}
        onChangeOptions={form.changeOptions}
      />
    );
  }
  return (
    <>
      <Text variant="secondary" color="secondaryText" isCentered isTabular>
        {estimateText}
      </Text>
      <Button
        label={
          panoramas.length > 0 && panoramas.length >= count
            ? translate('stitchAgain')
            : firstLabel
        }
        variant={isPrimary ? 'primary' : 'secondary'}
        onPress={onStitch}
      />
    </>
  );
};
