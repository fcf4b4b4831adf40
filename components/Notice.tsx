import type {FC, PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADII, SPACING, useTheme} from '../helpers/theme';
import {Icon, type IconName} from './icons/Icon';
import {Text} from './Text';
import {TONES, type Tone} from './tones';

interface NoticeProps extends PropsWithChildren {
  title: string;
  body?: string;
  tone?: Tone;
  icon?: IconName;
}

/** A message inside a screen. `children` follow the text, such as the buttons for the next step. */
export const Notice: FC<NoticeProps> = ({
  title,
  body,
  tone = 'warning',
  icon = 'exclamation-circle',
  children,
}) => {
  const {colors} = useTheme();
  const {background, foreground} = TONES[tone];
  return (
    <View
      role="alert"
      style={[styles.notice, {backgroundColor: colors[background]}]}>
      <View style={styles.message}>
        <Icon name={icon} color={foreground} />
        <View style={styles.text}>
          <Text variant="control">{title}</Text>
          {!!body && (
            <Text variant="secondary" color="secondaryText">
              {body}
            </Text>
          )}
        </View>
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {borderRadius: RADII.l, padding: SPACING.l, gap: SPACING.m},
  message: {flexDirection: 'row', gap: SPACING.m},
  text: {flex: 1, gap: 2},
});
