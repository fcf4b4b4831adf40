import type {FC, PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADII, SPACING, useTheme} from '../../helpers/theme';
import {Icon, type IconName} from '../icons/Icon';
import {Text} from '../Text';
import {TONES, type Tone} from '../tones';

interface StateMessageProps extends PropsWithChildren {
  title: string;
  body: string;
  icon?: IconName;
  /** Shown instead of an icon. */
  illustration?: ReactNode;
  tone?: Tone;
}

/** Fills a screen in its empty, denied or failed state. `children` are the buttons for the next step. */
export const StateMessage: FC<StateMessageProps> = ({
  title,
  body,
  icon,
  illustration,
  tone = 'accent',
  children,
}) => {
  const {colors} = useTheme();
  const {background, foreground} = TONES[tone];
  return (
    <View style={styles.container}>
      <View style={styles.message}>
        {illustration}
        {icon && (
          <View
            style={[styles.iconCircle, {backgroundColor: colors[background]}]}>
            <Icon name={icon} size={38} color={foreground} />
          </View>
        )}
        <Text role="heading" variant="heading" isCentered style={styles.title}>
          {title}
        </Text>
        <Text color="secondaryText" isCentered>
          {body}
        </Text>
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.xl,
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
  },
  message: {alignItems: 'center', gap: SPACING.s, paddingHorizontal: SPACING.l},
  iconCircle: {
    width: 88,
    height: 88,
    borderRadius: RADII.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  title: {marginTop: SPACING.l},
  actions: {gap: SPACING.s},
});
