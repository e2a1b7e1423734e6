import { KNEES } from '@bendwell/domain/patients';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ListCard } from '@/components/card';
import { Checkbox } from '@/components/checkbox';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { FormChoiceGroup } from '@/forms/form-choice-group';
import { FormDateTimeInput } from '@/forms/form-date-time-input';
import { FormField } from '@/forms/form-field';
import { EMAIL_INPUT_PROPS, FormInput } from '@/forms/form-input';
import { FormTimeZoneInput } from '@/forms/form-time-zone-input';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { selectProviders } from '@/store/roster-slice';

// Autofill is off, because it would offer the admin's own name and address.
export function AccountFields({ control }) {
  const { t } = useTranslation('admin');

  return (
    <>
      <FormInput
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        control={control}
        label={t('fields.displayName')}
        name="displayName"
      />
      <FormInput {...EMAIL_INPUT_PROPS} autoComplete="off" control={control} label={t('fields.email')} name="email" />
    </>
  );
}

export function ProviderFields({ control }) {
  const { t } = useTranslation('admin');

  return (
    <>
      <AccountFields control={control} />
      <FormInput control={control} hint={t('hints.jobTitle')} label={t('fields.jobTitle')} name="jobTitle" />
    </>
  );
}

/** `children` go before the time zone, which rarely needs changing. */
export function PatientFields({ children, control }) {
  const { t } = useTranslation('admin');
  const isNarrow = useIsNarrow();
  const kneeOptions = KNEES.map((knee) => ({ value: knee, label: t(`kneeChoices.${knee}`) }));

  return (
    <>
      <AccountFields control={control} />
      <Row align="flex-start" gap="sm" wrap>
        <Column basis={isNarrow ? '100%' : 110}>
          <FormInput
            autoCapitalize="characters"
            autoCorrect={false}
            control={control}
            label={t('fields.studyId')}
            name="studyId"
          />
        </Column>
        <Column basis={200}>
          <FormDateTimeInput
            control={control}
            formatName="dayShortMonthYear"
            label={t('fields.surgeryDate')}
            name="surgeryDate"
          />
        </Column>
      </Row>
      <FormChoiceGroup control={control} label={t('fields.knee')} name="knee" options={kneeOptions} />
      {children}
      <FormTimeZoneInput control={control} hint={t('hints.timeZone')} label={t('fields.timeZone')} name="timeZone" />
    </>
  );
}

export function AssignedProvidersField({ control }) {
  const { t } = useTranslation('admin');
  const { field, fieldState } = useController({ control, name: 'providerUserIds' });
  const selectedIds = field.value;
  // A selected provider who is deactivated meanwhile stays listed, so that the selection can be cleared.
  const providers = useSelector(selectProviders).filter(({ id, isActive }) => isActive || selectedIds.includes(id));

  const toggleProvider = (userId, isChecked) =>
    field.onChange(isChecked ? [...selectedIds, userId] : selectedIds.filter((id) => id !== userId));

  return (
    <FormField errorMessage={fieldState.error?.message} label={t('fields.providerUserIds')}>
      <ListCard>
        {providers.map((provider) => (
          <ProviderCheckbox
            key={provider.id}
            isChecked={selectedIds.includes(provider.id)}
            provider={provider}
            onChange={(isChecked) => toggleProvider(provider.id, isChecked)}
          />
        ))}
      </ListCard>
    </FormField>
  );
}

export function ReasonField({ control }) {
  const { t } = useTranslation('admin');

  return <FormInput control={control} hint={t('hints.reason')} label={t('fields.reason')} multiline name="reason" />;
}

function ProviderCheckbox({ provider: { displayName, isActive, jobTitle }, ...props }) {
  const { t } = useTranslation('admin');
  const detail = isActive ? jobTitle : t('chips.deactivated');

  return (
    <Checkbox
      aria-label={`${displayName}, ${detail}`}
      label={displayName}
      trailing={
        <Text color="textSecondary" variant="detail">
          {detail}
        </Text>
      }
      {...props}
    />
  );
}
