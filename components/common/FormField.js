// Binds a kit control to a react-hook-form field. `as` is the control, TextField by default.

import { useController } from 'react-hook-form';

import TextField from './TextField';

export default function FormField({ as: Control = TextField, control, name, ...controlProps }) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <Control
      ref={ref}
      value={value}
      onChange={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...controlProps}
    />
  );
}
