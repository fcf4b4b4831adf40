import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADII, SPACING, useTheme} from '../helpers/theme';
import {Text} from './Text';
import {TONES, type Tone} from './tones';

export const Chip: FC<{label: string; tone?: Tone}> = ({
  label,
  tone = 'neutral',
}) => {
  const {colors} = useTheme();
  const {background, foreground} = TONES[tone];
  return (
    <View style={[styles.chip, {backgroundColor: colors[background]}]}>
      <Text variant="chip" color={foreground} isTabular numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  chip: {
    borderRadius: RADII.round,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
  },
});
