import { changePasswordSchema, PASSWORD_LENGTH_RANGE } from '@bendwell/domain/accounts';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { z } from 'zod';

import { SignOutButton } from '@/components/auth/sign-out-button';
import { Button } from '@/components/button';
import { Hero } from '@/components/hero';
import { HeroScreen } from '@/components/hero-screen';
import { Column } from '@/components/layout';
import { ErrorNotice } from '@/components/notice';
import { Text } from '@/components/text';
import { FormPasswordInput } from '@/forms/form-password-input';
import { useValidatedForm } from '@/forms/use-validated-form';
import { selectUser } from '@/store/session-slice';
import { replacePassword } from '@/store/session-thunks';
import { getFirstName } from '@/utils/names';

const formSchema = changePasswordSchema
  .extend({ repeatedPassword: z.string().min(1) })
  .refine((values) => values.newPassword === values.repeatedPassword, {
    params: { reason: 'auth.passwordMismatch' },
    path: ['repeatedPassword'],
  });

export function ChangePasswordScreen() {
  const { t } = useTranslation('auth');
  const dispatch = useDispatch();
  const user = useSelector(selectUser);

  const { control, isSubmitting, submit, submitError } = useValidatedForm({
    defaultValues: { newPassword: '', repeatedPassword: '' },
    requiresConnection: true,
    schema: formSchema,
    onSubmit: ({ newPassword }) => dispatch(replacePassword(newPassword)),
  });

  const hero = (
    <Hero>
      <Column gap="xs" padding="xxs">
        <Text color="onHeader" role="heading" variant="title1">
          {t('change.title', { name: getFirstName(user.displayName) })}
        </Text>
        <Text color="onHeaderSecondary">{t('change.introduction')}</Text>
      </Column>
    </Hero>
  );

  return (
    <HeroScreen hero={hero}>
      <Column gap="md" padding="xs">
        <FormPasswordInput
          autoComplete="new-password"
          control={control}
          hint={t('change.hint', PASSWORD_LENGTH_RANGE)}
          label={t('change.newPassword')}
          name="newPassword"
        />
        <FormPasswordInput
          autoComplete="new-password"
          control={control}
          label={t('change.repeatedPassword')}
          name="repeatedPassword"
          onSubmitEditing={submit}
        />
        <ErrorNotice error={submitError} />
        <Button isBusy={isSubmitting} title={t('change.submit')} onPress={submit} />
        <SignOutButton variant="clear" />
      </Column>
    </HeroScreen>
  );
}
