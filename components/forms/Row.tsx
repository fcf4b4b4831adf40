import type {FC, PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../helpers/theme';
import {Text} from '../Text';

export interface RowProps {
  label: string;
  hint?: string;
  value?: string;
}

/** A row of a `FormSection`. `children` stand at its right end, after `value`. */
export const Row: FC<PropsWithChildren<RowProps>> = ({
  label,
  hint,
  value,
  children,
}) => {
  // A label may be one long word, so the value wraps unless there is a hint that can.
  const doesValueWrap = !!value && !hint;
  return (
    <View style={styles.row}>
      <View style={doesValueWrap ? styles.fitted : styles.flexible}>
        <Text>{label}</Text>
        {!!hint && (
          <Text variant="secondary" color="secondaryText">
            {hint}
          </Text>
        )}
      </View>
      {!!value && (
        <Text
          color="secondaryText"
          numberOfLines={2}
          style={[
            styles.value,
            doesValueWrap ? styles.flexible : styles.fitted,
          ]}>
          {value}
        </Text>
      )}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.s,
    paddingVertical: SPACING.s,
  },
  flexible: {flex: 1},
  fitted: {maxWidth: '60%'},
  value: {textAlign: 'right'},
});
