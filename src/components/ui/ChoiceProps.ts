/** The props of every control that selects one of several values. */
export interface ChoiceProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  selectedValue: Value | null;
  onSelect: (value: Value) => void;
}
