import { useController } from 'react-hook-form';

import { InputBox } from '@/components/input-box';
import { FormField } from '@/forms/form-field';

export const EMAIL_INPUT_PROPS = { autoCapitalize: 'none', autoCorrect: false, inputMode: 'email' };

/** Other props go to the InputBox and its TextInput. */
export function FormInput({ control, hint, isOptional, label, name, ...props }) {
  const {
    field: { ref, value, onBlur, onChange },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <FormField errorMessage={error?.message} hint={hint} isOptional={isOptional} label={label}>
      <InputBox
        ref={ref}
        aria-label={label}
        hasError={Boolean(error)}
        value={value ?? ''}
        onBlur={onBlur}
        onChangeText={onChange}
        {...props}
      />
    </FormField>
  );
}
