import type {FC} from 'react';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {isFileErrorCode, type ErrorCode} from '../../domain/errors';
import type {ProjectDocument} from '../../domain/project';
import {listIncludedFrames} from '../../domain/projectDocument';
import {useFormatters, useTranslate} from '../../helpers/locale';
import {errorMessages} from '../../i18n/messages';
import {useAppSelector} from '../../store/hooks';
import {selectAlignmentError} from '../../store/stitching/slice';
import {messages} from './messages';
import {useAddFramesAction} from './useAddFramesAction';
import type {StitchForm} from './useStitchForm';

interface Problem {
  code: ErrorCode;
  /** False while the problem is only foreseen. */
  hasFailed: boolean;
  /** Counts from 1; null if the problem concerns the whole project. */
  groupNumber: number | null;
}

const isShortOfStorage = ({estimate}: StitchForm): boolean =>
  !!estimate && estimate.freeBytes < estimate.requiredBytes;

const foreseeErrorCode = (form: StitchForm): ErrorCode | null => {
  if (form.groups?.length === 0) {
    return 'noOverlap';
  }
  return isShortOfStorage(form) ? 'notEnoughStorage' : null;
};

/** Returns each cause once: the failures of the last stitch, and what would stop the next. */
const listProblems = (
  {jobs}: ProjectDocument,
  form: StitchForm,
  alignmentError: ErrorCode | undefined,
): Problem[] => {
  const {groups = []} = form;
  const problems = new Map<ErrorCode, Problem>();
  for (const {errorCode: code, groupId} of jobs) {
    // The footer explains the format limit for as long as it applies.
    if (code && code !== 'formatLimitExceeded') {
      const groupIndex = groups.findIndex(({id}) => id === groupId);
      const isOwnProblem =
        groups.length > 1 && groupIndex >= 0 && !problems.has(code);
      problems.set(code, {
        code,
        hasFailed: true,
        groupNumber: isOwnProblem ? groupIndex + 1 : null,
      });
    }
  }
  const code = alignmentError ?? foreseeErrorCode(form);
  if (code && !problems.has(code)) {
    problems.set(code, {code, hasFailed: !!alignmentError, groupNumber: null});
  }
  return [...problems.values()];
};

const useAdvice = (
  code: ErrorCode,
  document: ProjectDocument,
  form: StitchForm,
): string => {
  const translate = useTranslate(messages);
  const {formatBytes} = useFormatters();
  const {estimate} = form;
  switch (code) {
    case 'noOverlap':
      return translate(
        listIncludedFrames(document).length < 2
          ? 'tooFewFramesAdvice'
          : 'overlapAdvice',
      );
    case 'notEnoughStorage':
      return estimate && isShortOfStorage(form)
        ? translate('storageFigures', {
            required: formatBytes(estimate.requiredBytes),
            free: formatBytes(estimate.freeBytes),
          })
        : translate('storageAdvice');
    case 'projectionUnavailable':
      return translate('projectionAdvice');
    case 'tooManyFrames':
      return translate('frameAdvice');
    default:
      return translate(isFileErrorCode(code) ? 'fileAdvice' : 'retryAdvice');
  }
};

interface ProblemNoticesProps {
  document: ProjectDocument;
  form: StitchForm;
}

const ProblemNotice: FC<ProblemNoticesProps & Problem> = ({
  document,
  form,
  code,
  hasFailed,
  groupNumber,
}) => {
  const translate = useTranslate(messages);
  const cause = useTranslate(errorMessages)(code);
  const addFramesAction = useAddFramesAction(document);
  return (
    <Notice
      tone={hasFailed ? 'error' : 'warning'}
      title={
        groupNumber === null
          ? cause
          : translate('failedGroup', {number: groupNumber, cause})
      }
      body={useAdvice(code, document, form)}>
      {code === 'noOverlap' && addFramesAction && (
        <Button {...addFramesAction} />
      )}
    </Notice>
  );
};

/** What stopped the last stitch or would stop the next, each with its next step. */
export const ProblemNotices: FC<ProblemNoticesProps> = ({document, form}) => {
  const alignmentError = useAppSelector(state =>
    selectAlignmentError(state, document.project.id),
  );
  return listProblems(document, form, alignmentError).map(problem => (
    <ProblemNotice
      key={problem.code}
      document={document}
      form={form}
      {...problem}
    />
  ));
};
