import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon} from '../icons/Icon';
import {Touchable} from '../Touchable';
import type {ChoiceProps} from './option';
import {Row} from './Row';

/** A row for each option, with a check mark on the chosen one. */
export const OptionList = <Value extends string | number | boolean>({
  options,
  value,
  onChange,
  accessibilityLabel,
}: ChoiceProps<Value> & {accessibilityLabel: string}): ReactElement => (
  <View role="radiogroup" accessibilityLabel={accessibilityLabel}>
    {options.map(option => (
      <Touchable
        key={String(option.value)}
        role="radio"
        accessibilityLabel={option.label}
        accessibilityHint={option.hint}
        aria-checked={option.value === value}
        disabled={option.isDisabled}
        onPress={() => onChange(option.value)}>
        <Row label={option.label} hint={option.hint}>
          {option.value === value && <Icon name="check" color="accent" />}
        </Row>
      </Touchable>
    ))}
  </View>
);
