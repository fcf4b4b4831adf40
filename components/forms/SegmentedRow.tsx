import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../helpers/theme';
import {Text} from '../Text';
import type {ChoiceProps} from './option';
import {SegmentedControl} from './SegmentedControl';

interface SegmentedRowProps<Value> extends ChoiceProps<Value> {
  label: string;
  hint?: string;
}

/** A row of a `FormSection`. The control moves below the label where both do not fit side by side. */
export const SegmentedRow = <Value extends string | number | boolean>({
  label,
  hint,
  ...choice
}: SegmentedRowProps<Value>): ReactElement => (
  <View style={styles.row}>
    <View style={styles.line}>
      <Text>{label}</Text>
      <SegmentedControl
        {...choice}
        accessibilityLabel={label}
        style={styles.control}
      />
    </View>
    {!!hint && (
      <Text variant="secondary" color="secondaryText">
        {hint}
      </Text>
    )}
  </View>
);

const styles = StyleSheet.create({
  row: {gap: SPACING.xs, paddingVertical: SPACING.s},
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.s,
  },
  control: {minWidth: '66%', maxWidth: '100%'},
});
