import type {FC} from 'react';
import {FormSection} from '../../components/forms/FormSection';
import {SegmentedRow} from '../../components/forms/SegmentedRow';
import {SliderRow} from '../../components/forms/SliderRow';
import {useRevealEnd} from '../../components/layout/Screen';
import {computeGridStep, type GridOptics} from '../../domain/capture/optics';
import {
  ARC_SPAN_RANGE,
  COVERAGE_KINDS,
  getMaxRowCount,
  type Coverage,
} from '../../domain/capture/sphericalGrid';
import {useFormatters, useTranslate} from '../../helpers/locale';
import {
  coverageChanged,
  selectCaptureSetup,
} from '../../store/capture/setupSlice';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {coverageMessages, messages} from './messages';

/** `optics` is null while the Rig Guide form is invalid. */
export const CoverageSection: FC<{optics: GridOptics | null}> = ({optics}) => {
  const dispatch = useAppDispatch();
  const translate = useTranslate(messages);
  const translateKind = useTranslate(coverageMessages);
  const {formatNumber} = useFormatters();
  const {coverage} = useAppSelector(selectCaptureSetup);
  const changeCoverage = (change: Partial<Coverage>): void => {
    dispatch(coverageChanged(change));
  };
  // The sliders of a band or an arc appear below the visible part of the form.
  const revealEnd = useRevealEnd();
  const changeKind = (kind: Coverage['kind']): void => {
    if (kind !== coverage.kind) {
      revealEnd();
      changeCoverage({kind});
    }
  };
  const maxRowCount = optics ? getMaxRowCount(optics) : 1;
  const rowCount = Math.min(coverage.rowCount, maxRowCount);
  const heightDeg = optics
    ? optics.vfovDeg + (rowCount - 1) * computeGridStep(optics).pitchStepDeg
    : 0;

  return (
    <FormSection>
      <SegmentedRow
        label={translate('coverage')}
        options={COVERAGE_KINDS.map(value => ({
          value,
          label: translateKind(value),
        }))}
        value={coverage.kind}
        onChange={changeKind}
      />
      {coverage.kind === 'arc' && (
        <SliderRow
          label={translate('arcSpan')}
          hint={translate('arcSpanHint')}
          value={coverage.arcSpanDeg}
          range={ARC_SPAN_RANGE}
          formatValue={angle => translate('degrees', {angle})}
          onChange={arcSpanDeg => changeCoverage({arcSpanDeg})}
        />
      )}
      {coverage.kind !== 'sphere' && maxRowCount > 1 && (
        <SliderRow
          label={translate('rowCount')}
          hint={translate('rowCountHint', {
            height: formatNumber(Math.min(180, heightDeg)),
          })}
          value={rowCount}
          range={{min: 1, max: maxRowCount, step: 1}}
          formatValue={formatNumber}
          onChange={count => changeCoverage({rowCount: count})}
        />
      )}
    </FormSection>
  );
};
