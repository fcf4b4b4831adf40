import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import type {PixelSize} from '../../domain/geometry';
import type {StitchOptions} from '../../domain/stitching';
import {useFormatters, useTranslate} from '../../helpers/locale';
import {SPACING} from '../../helpers/theme';
import {errorMessages} from '../../i18n/messages';
import {useAppSelector} from '../../store/hooks';
import {selectPresets} from '../../store/presets';
import {messages} from './messages';

interface FormatLimitOfferProps {
  size: PixelSize;
  limitPx: number;
  onChangeOptions: (changes: Partial<StitchOptions>) => void;
}

/** Stands in for the Stitch button while the result would exceed the limit of its format. */
export const FormatLimitOffer: FC<FormatLimitOfferProps> = ({
  size,
  limitPx,
  onChangeOptions,
}) => {
  const translate = useTranslate(messages);
  const translateError = useTranslate(errorMessages);
  const {formatNumber, formatPixelSize} = useFormatters();
  const tiffPreset = useAppSelector(selectPresets).find(
    ({format}) => format === 'tiff16',
  );
  return (
    <>
      <Notice
        title={translateError('formatLimitExceeded')}
        body={translate('formatLimitFigures', {
          size: formatPixelSize(size),
          limit: formatNumber(limitPx),
        })}
      />
      <View style={styles.buttons}>
        <Button
          label={translate('scaleToFit')}
          variant="secondary"
          style={styles.button}
          onPress={() => onChangeOptions({scalesToFit: true})}
        />
        {tiffPreset && (
          <Button
            label={translate('useTiff')}
            style={styles.button}
            onPress={() => onChangeOptions({presetId: tiffPreset.id})}
          />
        )}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', gap: SPACING.s},
  button: {flex: 1},
});
