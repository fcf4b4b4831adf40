import {useState, type ReactElement} from 'react';
import {OptionSheet} from '../overlays/OptionSheet';
import {LinkRow} from './LinkRow';
import type {ChoiceProps} from './option';

interface SelectRowProps<Value> extends ChoiceProps<Value> {
  label: string;
  hint?: string;
}

/** Shows the chosen option, and all of them in a sheet when tapped. */
export const SelectRow = <Value extends string | number | boolean>({
  label,
  hint,
  ...choice
}: SelectRowProps<Value>): ReactElement => {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = choice.options.find(
    ({value}) => value === choice.value,
  );
  return (
    <>
      <LinkRow
        label={label}
        hint={hint}
        value={selectedOption?.label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        {...choice}
        title={label}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
};
