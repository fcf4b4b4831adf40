import type {FC} from 'react';
import {Text} from '../../components/Text';
import {estimatePanoramaSize} from '../../domain/capture/estimates';
import type {Lens} from '../../domain/capture/lens';
import {MEGAPIXEL_CHOICES, type Megapixels} from '../../domain/capture/model';
import type {CapturePlan} from '../../domain/capture/plan';
import {
  findLensWithResolution,
  findResolution,
  findResolutionLimit,
  getNominalMegapixels,
  RESOLUTION_LIMITS,
} from '../../domain/capture/resolution';
import type {PhotoSetup} from '../../domain/capture/setup';
import {countMegapixels, type PixelSize} from '../../domain/geometry';
import {useFormatters, useTranslate} from '../../helpers/locale';
import {ChoiceCard} from './ChoiceCard';
import {ChoiceCardGroup} from './ChoiceCardGroup';
import {messages, resolutionLimitMessages} from './messages';

interface ResolutionPickerProps {
  lenses: Lens[];
  setup: PhotoSetup;
  plan: CapturePlan;
  onChange: (megapixels: Megapixels) => void;
}

export const ResolutionPicker: FC<ResolutionPickerProps> = ({
  lenses,
  setup,
  plan,
  onChange,
}) => {
  const translate = useTranslate(messages);
  const translateLimit = useTranslate(resolutionLimitMessages);
  const {formatMegapixels} = useFormatters();
  const choices = MEGAPIXEL_CHOICES.map(megapixels => ({
    megapixels,
    frameSize: findResolution(setup.lens, setup.raw, megapixels)?.frameSize,
  }));

  const missingChoices = choices
    .filter(({frameSize}) => !frameSize)
    .map(({megapixels}) => megapixels);
  const reasons = RESOLUTION_LIMITS.flatMap(limit => {
    const limited = missingChoices.filter(
      megapixels =>
        findResolutionLimit(lenses, setup.lens, megapixels) === limit,
    );
    const highest = limited.at(-1);
    return highest
      ? translateLimit(limit, {
          sizes: limited.map(formatMegapixels).join(', '),
          factor: findLensWithResolution(lenses, highest)?.zoomFactor ?? 1,
        })
      : [];
  });

  const describeResult = (frameSize: PixelSize): string =>
    translate('resultSize', {
      size: formatMegapixels(
        countMegapixels(estimatePanoramaSize(plan, frameSize)),
      ),
    });

  return (
    <ChoiceCardGroup label={translate('resolution')} footnotes={reasons}>
      {choices.map(({megapixels, frameSize}) => {
        const isSelected = megapixels === setup.resolution.megapixels;
        const label = formatMegapixels(
          frameSize ? getNominalMegapixels(frameSize) : megapixels,
        );
        const hint = frameSize
          ? describeResult(frameSize)
          : translate('unavailable');
        return (
          <ChoiceCard
            key={megapixels}
            label={label}
            hint={hint}
            isSelected={isSelected}
            isDisabled={!frameSize}
            onPress={() => onChange(megapixels)}>
            <Text variant="emphasis" color={isSelected ? 'accent' : 'text'}>
              {label}
            </Text>
            <Text variant="caption" color="secondaryText" isCentered>
              {hint}
            </Text>
          </ChoiceCard>
        );
      })}
    </ChoiceCardGroup>
  );
};
