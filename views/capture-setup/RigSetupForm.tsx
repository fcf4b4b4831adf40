import {useMemo, type FC} from 'react';
import {Screen} from '../../components/layout/Screen';
import {Text} from '../../components/Text';
import {computeGridStep} from '../../domain/capture/optics';
import {planRigCapture, type CapturePlan} from '../../domain/capture/plan';
import {useFormatters, useTranslate} from '../../helpers/locale';
import {selectCaptureSetup} from '../../store/capture/setupSlice';
import {useAppSelector} from '../../store/hooks';
import {CoverageSection} from './CoverageSection';
import {messages, rigMessages} from './messages';
import {Readouts} from './Readouts';
import {RigFields} from './RigFields';
import type {SetupFormProps} from './setupFormProps';
import {StartButton} from './StartButton';
import {useRigForm} from './useRigForm';

const NO_VALUE = '–';

const RigReadouts: FC<{plan: CapturePlan | null}> = ({plan}) => {
  const translate = useTranslate(messages);
  const translateRig = useTranslate(rigMessages);
  const {formatFieldOfView, formatNumber} = useFormatters();
  const formatStep = ({settings}: CapturePlan): string =>
    translate('degrees', {
      angle: formatNumber(computeGridStep(settings).yawStepDeg, 1),
    });
  return (
    <Readouts
      items={[
        {
          value: plan ? formatFieldOfView(plan.settings) : NO_VALUE,
          label: translateRig('fieldOfView'),
        },
        {
          value: plan ? formatStep(plan) : NO_VALUE,
          label: translateRig('step'),
        },
        {
          value: plan ? formatNumber(plan.targetCount) : NO_VALUE,
          label: translateRig('shots'),
        },
      ]}
    />
  );
};

export const RigSetupForm: FC<SetupFormProps> = ({
  header,
  modeControl,
  lenses,
}) => {
  const translateRig = useTranslate(rigMessages);
  const {coverage} = useAppSelector(selectCaptureSetup);
  const form = useRigForm();
  const {rig} = form;
  const plan = useMemo(
    () => rig && planRigCapture(lenses, rig, coverage),
    [lenses, rig, coverage],
  );

  return (
    <Screen header={header} footer={<StartButton plan={plan} />}>
      {modeControl}
      {/* Above the fields, so that the keyboard does not hide what they change. */}
      <RigReadouts plan={plan} />
      <RigFields form={form} />
      <CoverageSection optics={plan && plan.settings} />
      <Text variant="secondary" color="secondaryText" isCentered>
        {translateRig('footnote')}
      </Text>
    </Screen>
  );
};
