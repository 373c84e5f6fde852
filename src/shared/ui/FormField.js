import { useController } from 'react-hook-form';
import { Field } from './Field';

/** A Field that belongs to a react-hook-form `control`. */
export function FormField({ control, name, ...props }) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <Field
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      problem={fieldState.error?.message}
    />
  );
}
