import { useController } from 'react-hook-form';

import { ChoiceGroup } from '@/components/choice-group';
import { FormField } from '@/forms/form-field';

export function FormChoiceGroup({ control, hint, label, layout, name, options }) {
  const { field, fieldState } = useController({ control, name });

  return (
    <FormField errorMessage={fieldState.error?.message} hint={hint} label={label}>
      <ChoiceGroup label={label} layout={layout} options={options} value={field.value} onChange={field.onChange} />
    </FormField>
  );
}
