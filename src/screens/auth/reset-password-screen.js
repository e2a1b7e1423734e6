import { emailSchema } from '@bendwell/domain/accounts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { sendPasswordReset } from '@/api/account-api';
import { Button } from '@/components/button';
import { ErrorNotice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { StatusPlaceholder } from '@/components/status-placeholder';
import { Text } from '@/components/text';
import { EMAIL_INPUT_PROPS, FormInput } from '@/forms/form-input';
import { useValidatedForm } from '@/forms/use-validated-form';
import { useServices } from '@/services/services-context';

const resetSchema = z.object({ email: emailSchema });

export function ResetPasswordScreen({ navigation, route }) {
  const { t } = useTranslation('auth');
  const { firebase } = useServices();
  const [recipientEmail, setRecipientEmail] = useState(null);
  const header = <ScreenHeader title={t('reset.title')} />;

  const { control, isSubmitting, submit, submitError } = useValidatedForm({
    defaultValues: { email: route.params.email },
    requiresConnection: true,
    schema: resetSchema,
    async onSubmit({ email }) {
      await sendPasswordReset(firebase, email);
      setRecipientEmail(email);
    },
  });

  if (recipientEmail) {
    return (
      <Screen header={header}>
        <StatusPlaceholder
          icon="email-check-outline"
          message={t('reset.sentMessage', { email: recipientEmail })}
          title={t('reset.sentTitle')}
        >
          <Button title={t('reset.backToSignIn')} onPress={navigation.goBack} />
        </StatusPlaceholder>
      </Screen>
    );
  }

  return (
    <Screen footer={<Button isBusy={isSubmitting} title={t('reset.submit')} onPress={submit} />} header={header}>
      <Text color="textSecondary">{t('reset.introduction')}</Text>
      <FormInput
        {...EMAIL_INPUT_PROPS}
        autoComplete="email"
        control={control}
        label={t('email')}
        name="email"
        onSubmitEditing={submit}
      />
      <ErrorNotice error={submitError} />
    </Screen>
  );
}
