import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {useFormatters} from '../helpers/locale';
import {SPACING} from '../helpers/theme';
import {ProgressBar} from './ProgressBar';
import {Text} from './Text';

export interface TaskProgressProps {
  title: string;
  /** 0–1. */
  fraction: number;
  hint: string;
}

/** The readout of a screen that waits for the engine. */
export const TaskProgress: FC<TaskProgressProps> = ({
  title,
  fraction,
  hint,
}) => {
  const {formatPercent} = useFormatters();
  return (
    <View style={styles.container}>
      <View style={styles.readout}>
        <Text
          role="heading"
          variant="heading"
          aria-live="polite"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.title}>
          {title}
        </Text>
        <Text variant="title" isTabular maxFontSizeMultiplier={1.2}>
          {formatPercent(100 * fraction)}
        </Text>
      </View>
      <ProgressBar fraction={fraction} accessibilityLabel={title} />
      <Text variant="secondary" color="secondaryText" isTabular>
        {hint}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {gap: SPACING.s},
  readout: {flexDirection: 'row', alignItems: 'baseline', gap: SPACING.m},
  title: {flex: 1},
});
