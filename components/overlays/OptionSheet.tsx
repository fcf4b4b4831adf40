import type {ReactElement} from 'react';
import type {ChoiceProps} from '../forms/option';
import {OptionList} from '../forms/OptionList';
import {Sheet, type SheetProps} from './Sheet';

export const OptionSheet = <Value extends string | number | boolean>({
  options,
  value,
  onChange,
  ...sheetProps
}: ChoiceProps<Value> & SheetProps): ReactElement => (
  <Sheet {...sheetProps}>
    <OptionList
      accessibilityLabel={sheetProps.title}
      options={options}
      value={value}
      onChange={chosenValue => {
        onChange(chosenValue);
        sheetProps.onClose();
      }}
    />
  </Sheet>
);
