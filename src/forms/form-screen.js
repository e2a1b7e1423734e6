import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { Column } from '@/components/layout';
import { ErrorNotice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { FieldError } from '@/forms/form-field';

/** A form with its submit button in the footer. validatedForm is the result of useValidatedForm. */
export function FormScreen({ children, isDestructive = false, submitLabel, subtitle, title, validatedForm }) {
  const { t } = useTranslation();
  const { control, isSubmitting, submit, submitError } = validatedForm;
  const errorCount = Object.keys(useFormState({ control }).errors).length;

  const footer = (
    <Column gap="xs">
      <FieldError label={title} message={errorCount > 0 ? t('forms.invalid', { count: errorCount }) : null} />
      {submitError ? (
        <ScrollView style={styles.error}>
          <ErrorNotice error={submitError} />
        </ScrollView>
      ) : null}
      <Button
        isBusy={isSubmitting}
        title={submitLabel ?? title}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={submit}
      />
    </Column>
  );

  return (
    <Screen footer={footer} header={<ScreenHeader leading="close" subtitle={subtitle} title={title} />}>
      <Column gap="md">{children}</Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // A refusal can list a provider's whole caseload, and the footer does not scroll.
  error: { maxHeight: 170 },
});
