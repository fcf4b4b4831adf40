import type {FC, ReactElement} from 'react';
import type {Controls, ObservableControls} from '../controls';
import {useObservable} from '../observable';

type FlagName = {
  [Name in keyof Controls]: Controls[Name] extends boolean ? Name : never;
}[keyof Controls];

interface FieldProps<Name> {
  controls: ObservableControls;
  name: Name;
  label: string;
}

export const FlagField: FC<FieldProps<FlagName>> = ({
  controls,
  name,
  label,
}) => (
  <label>
    {label}
    <input
      type="checkbox"
      checked={useObservable(controls)[name]}
      onChange={({target}) => controls.update({[name]: target.checked})}
    />
  </label>
);

/** `choices` maps each label to its value. */
export const ChoiceField = <Name extends keyof Controls>({
  controls,
  name,
  label,
  choices,
}: FieldProps<Name> & {
  choices: Record<string, Controls[Name]>;
}): ReactElement => {
  const value = useObservable(controls)[name];
  const labels = Object.keys(choices);
  return (
    <label>
      {label}
      <select
        value={labels.find(choice => choices[choice] === value)}
        onChange={({target}) => {
          controls.update({[name]: choices[target.value]});
          target.blur();
        }}>
        {labels.map(choice => (
          <option key={choice}>{choice}</option>
        ))}
      </select>
    </label>
  );
};

/** Labels each value with itself. */
export const listChoices = <const Value extends string>(
  values: readonly Value[],
): Record<string, Value> =>
  Object.fromEntries(values.map(value => [value, value]));
