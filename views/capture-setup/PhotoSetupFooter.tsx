import type {FC} from 'react';
import {Notice} from '../../components/Notice';
import {
  countTargetsThatFit,
  estimateShootingTimeS,
  estimateTargetBytes,
} from '../../domain/capture/estimates';
import {MIN_TARGET_COUNT, type CapturePlan} from '../../domain/capture/plan';
import type {PhotoSetup} from '../../domain/capture/setup';
import {useFormatters, useTranslate} from '../../helpers/locale';
import {errorMessages} from '../../i18n/messages';
import {messages} from './messages';
import {Readouts} from './Readouts';
import {StartButton} from './StartButton';
import {useFreeBytes} from './useFreeBytes';

const SECONDS_STEP = 5;

interface PhotoSetupFooterProps {
  setup: PhotoSetup;
  plan: CapturePlan;
}

/** What the choices cost, and Start. A capture that fits only in part may still begin. */
export const PhotoSetupFooter: FC<PhotoSetupFooterProps> = ({setup, plan}) => {
  const translate = useTranslate(messages);
  const translateError = useTranslate(errorMessages);
  const {formatBytes, formatNumber} = useFormatters();
  const freeBytes = useFreeBytes();
  const {targetCount} = plan;
  const fittingCount =
    freeBytes === null ? Infinity : countTargetsThatFit(setup, freeBytes);
  const isStorageShort = fittingCount < targetCount;
  const timeS =
    Math.ceil(estimateShootingTimeS(setup, targetCount) / SECONDS_STEP) *
    SECONDS_STEP;

  return (
    <>
      {isStorageShort && (
        <Notice
          title={translateError('notEnoughStorage')}
          body={translate('storageBody', {count: fittingCount})}
        />
      )}
      <Readouts
        items={[
          {value: formatNumber(targetCount), label: translate('targets')},
          {
            value:
              timeS < 60
                ? translate('seconds', {count: timeS})
                : translate('minutes', {count: Math.round(timeS / 60)}),
            label: translate('toShoot'),
          },
          {
            value: formatBytes(targetCount * estimateTargetBytes(setup)),
            label:
              freeBytes === null
                ? ''
                : translate('ofFree', {size: formatBytes(freeBytes)}),
            isWarning: isStorageShort,
          },
        ]}
      />
      <StartButton plan={plan} isDisabled={fittingCount < MIN_TARGET_COUNT} />
    </>
  );
};
