import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { Field, type FieldProps } from './Field';

interface Props<Values extends FieldValues, Parsed> extends FieldProps {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
}

export function FormField<Values extends FieldValues, Parsed>({
  control,
  name,
  onChangeText,
  ...props
}: Props<Values, Parsed>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Field
      ref={ref}
      value={value ?? ''}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
