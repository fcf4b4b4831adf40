import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Icon, type IconName} from '../../components/icons/Icon';
import {Sheet} from '../../components/overlays/Sheet';
import {Text} from '../../components/Text';
import type {CaptureMode} from '../../domain/capture/model';
import {useTranslate} from '../../helpers/locale';
import {SPACING} from '../../helpers/theme';
import {IntroDrawing} from './IntroDrawing';
import {introMessages} from './messages';

const Tip: FC<{icon: IconName; text: string}> = ({icon, text}) => (
  <View style={styles.tip}>
    <Icon name={icon} color="accent" />
    <Text style={styles.tipText}>{text}</Text>
  </View>
);

interface IntroSheetProps {
  mode: CaptureMode;
  isVisible: boolean;
  onClose: () => void;
}

/** First-use guidance on how to move the camera. */
export const IntroSheet: FC<IntroSheetProps> = ({mode, ...sheetProps}) => {
  const translate = useTranslate(introMessages);
  const isPlanar = mode === 'planar';
  return (
    <Sheet {...sheetProps} title={translate(`${mode}Title`)}>
      <IntroDrawing isPlanar={isPlanar} />
      <Tip icon={isPlanar ? 'swap' : 'sync'} text={translate(`${mode}Tip1`)} />
      <Tip icon="aim" text={translate(`${mode}Tip2`)} />
      <Button
        label={translate('gotIt')}
        onPress={sheetProps.onClose}
        style={styles.button}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  tip: {flexDirection: 'row', gap: SPACING.m, paddingVertical: SPACING.xs},
  tipText: {flex: 1},
  button: {marginTop: SPACING.s},
});
