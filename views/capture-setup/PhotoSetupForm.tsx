import {useMemo, type FC} from 'react';
import {FormSection} from '../../components/forms/FormSection';
import {SegmentedRow} from '../../components/forms/SegmentedRow';
import {SwitchRow} from '../../components/forms/SwitchRow';
import {Screen} from '../../components/layout/Screen';
import {supportsHdr} from '../../domain/capture/bracket';
import {
  planPlanarCapture,
  planSphericalCapture,
} from '../../domain/capture/plan';
import {
  chooseLens,
  resolvePhotoSetup,
  supportsRaw,
} from '../../domain/capture/setup';
import {useTranslate} from '../../helpers/locale';
import {
  choicesChanged,
  lensChosen,
  selectCaptureChoices,
  selectCaptureSetup,
} from '../../store/capture/setupSlice';
import {useAppDispatch, useAppSelector, useSetting} from '../../store/hooks';
import {CoverageSection} from './CoverageSection';
import {LensPreview} from './LensPreview';
import {messages} from './messages';
import {PhotoSetupFooter} from './PhotoSetupFooter';
import {PlanarSection} from './PlanarSection';
import {ResolutionPicker} from './ResolutionPicker';
import type {SetupFormProps} from './setupFormProps';

/** The modes in which the phone takes the photos. */
export const PhotoSetupForm: FC<SetupFormProps & {isPlanar: boolean}> = ({
  header,
  modeControl,
  lenses,
  isPlanar,
}) => {
  const dispatch = useAppDispatch();
  const translate = useTranslate(messages);
  const overlapPct = useSetting('overlapPct');
  const choices = useAppSelector(selectCaptureChoices);
  const {lensId, coverage, planar} = useAppSelector(selectCaptureSetup);
  const lens = chooseLens(lenses, lensId);
  const setup = useMemo(
    () => resolvePhotoSetup(lens, choices),
    [lens, choices],
  );
  const plan = useMemo(
    () =>
      isPlanar
        ? planPlanarCapture(setup, overlapPct, planar)
        : planSphericalCapture(setup, overlapPct, coverage),
    [isPlanar, setup, overlapPct, planar, coverage],
  );

  return (
    <Screen
      header={header}
      footer={<PhotoSetupFooter setup={setup} plan={plan} />}>
      {modeControl}
      <LensPreview
        lenses={lenses}
        lens={lens}
        onChange={id => dispatch(lensChosen(id))}
      />
      {isPlanar && <PlanarSection />}
      <ResolutionPicker
        lenses={lenses}
        setup={setup}
        plan={plan}
        onChange={megapixels => dispatch(choicesChanged({megapixels}))}
      />
      <FormSection>
        <SwitchRow
          label={translate('hdr')}
          hint={translate(supportsHdr(lens) ? 'hdrHint' : 'hdrUnavailable')}
          isOn={setup.hdr}
          isDisabled={!supportsHdr(lens)}
          onChange={hdr => dispatch(choicesChanged({hdr}))}
        />
        <SegmentedRow
          label={translate('format')}
          hint={supportsRaw(lens) ? undefined : translate('rawUnavailable')}
          options={[
            {value: false, label: translate('processed')},
            {
              value: true,
              label: translate('raw'),
              isDisabled: !supportsRaw(lens),
            },
          ]}
          value={setup.raw}
          onChange={raw => dispatch(choicesChanged({raw}))}
        />
      </FormSection>
      {!isPlanar && <CoverageSection optics={plan.settings} />}
    </Screen>
  );
};
