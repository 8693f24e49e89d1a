export interface SelectionOption<Value> {
  value: Value;
  label: string;
  testID?: string;
}

/** The props of a control that selects exactly one of its `options`. */
export interface SelectionProps<Value> {
  options: readonly SelectionOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}
