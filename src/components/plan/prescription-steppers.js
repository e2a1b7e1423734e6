import { PRESCRIPTION_RANGES } from '@bendwell/domain/plans';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Column, Row } from '@/components/layout';
import { Stepper } from '@/components/stepper';
import { FormField } from '@/forms/form-field';
import { useIsNarrow } from '@/hooks/use-is-narrow';

const COARSE_HOLD_THRESHOLD_SEC = 15;
const COARSE_HOLD_STEP_SEC = 5;

/** Edits the sets, reps, holdSec and timesPerDay of the form value at `name`. */
export function PrescriptionSteppers({ control, name }) {
  const basis = useIsNarrow() ? '100%' : '40%';

  return (
    <Row align="flex-end" gap="sm" wrap>
      {Object.keys(PRESCRIPTION_RANGES).map((fieldName) => (
        <Column key={fieldName} basis={basis}>
          <PrescriptionStepper control={control} fieldName={fieldName} name={`${name}.${fieldName}`} />
        </Column>
      ))}
    </Row>
  );
}

function PrescriptionStepper({ control, fieldName, name }) {
  const { t } = useTranslation('plan');
  const { field } = useController({ control, name });
  const label = t(`fields.${fieldName}`);
  const step = fieldName === 'holdSec' && field.value >= COARSE_HOLD_THRESHOLD_SEC ? COARSE_HOLD_STEP_SEC : 1;

  return (
    <FormField label={label}>
      <Stepper
        label={label}
        range={PRESCRIPTION_RANGES[fieldName]}
        step={step}
        value={field.value}
        onChange={field.onChange}
      />
    </FormField>
  );
}
