export interface Option<Value> {
  value: Value;
  label: string;
  /** A second line where there is room, such as the reason that the option is disabled. */
  hint?: string;
  isDisabled?: boolean;
}

export interface ChoiceProps<Value> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}
