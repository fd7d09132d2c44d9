import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';

/** The props of a control that edits one value of a form. */
export interface FormFieldProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
}

export function useFormField<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
  Output,
>(
  control: Control<Values, unknown, Output>,
  name: Name,
): FormFieldProps<FieldPathValue<Values, Name>> {
  const { field, fieldState } = useController({ control, name });
  return {
    value: field.value,
    onChange: field.onChange,
    error: fieldState.error?.message,
  };
}
