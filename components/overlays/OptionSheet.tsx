import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {ChoiceProps} from '../forms/option';
import {Row} from '../forms/Row';
import {Icon} from '../icons/Icon';
import {Touchable} from '../Touchable';
import {Sheet, type SheetProps} from './Sheet';

export const OptionSheet = <Value extends string | number | boolean>({
  options,
  value,
  onChange,
  ...sheetProps
}: ChoiceProps<Value> & SheetProps): ReactElement => (
  <Sheet {...sheetProps}>
    <View role="radiogroup" accessibilityLabel={sheetProps.title}>
      {options.map(option => (
        <Touchable
          key={String(option.value)}
          role="radio"
          accessibilityLabel={option.label}
          accessibilityHint={option.hint}
          aria-checked={option.value === value}
          disabled={option.isDisabled}
          onPress={() => {
            onChange(option.value);
            sheetProps.onClose();
          }}>
          <Row label={option.label} hint={option.hint}>
            {option.value === value && <Icon name="check" color="accent" />}
          </Row>
        </Touchable>
      ))}
    </View>
  </Sheet>
);
