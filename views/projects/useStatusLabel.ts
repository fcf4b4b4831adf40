import type {Tone} from '../../components/tones';
import type {ProjectSummary} from '../../domain/project';
import {useFormatters, useTranslate} from '../../helpers/locale';
import {useAppSelector} from '../../store/hooks';
import {selectStitchProgress} from '../../store/stitching/slice';
import {messages} from './messages';

/** Returns null for a stitched project. Only the row of a running stitch renders with its progress. */
export const useStatusLabel = ({
  id,
  status,
}: ProjectSummary): {label: string; tone: Tone} | null => {
  const translate = useTranslate(messages);
  const {formatPercent} = useFormatters();
  const fraction = useAppSelector(state =>
    status === 'stitching'
      ? selectStitchProgress(state, id)?.fraction
      : undefined,
  );
  switch (status) {
    case 'draft':
      return {label: translate('statusDraft'), tone: 'warning'};
    case 'capturing':
      return {label: translate('statusCapturing'), tone: 'warning'};
    case 'ready':
      return {label: translate('statusReady'), tone: 'neutral'};
    case 'stitching':
      return {
        label:
          fraction === undefined
            ? translate('statusQueued')
            : translate('statusStitching', {
                percent: formatPercent(100 * fraction),
              }),
        tone: 'accent',
      };
    case 'failed':
      return {label: translate('statusFailed'), tone: 'error'};
    case 'stitched':
      return null;
  }
};
