import { emailSchema } from '@bendwell/domain/accounts';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { z } from 'zod';

import { WelcomeHero } from '@/components/auth/welcome-hero';
import { Button } from '@/components/button';
import { HeroScreen } from '@/components/hero-screen';
import { Column } from '@/components/layout';
import { ErrorNotice, Notice } from '@/components/notice';
import { Text } from '@/components/text';
import { EMAIL_INPUT_PROPS, FormInput } from '@/forms/form-input';
import { FormPasswordInput } from '@/forms/form-password-input';
import { useValidatedForm } from '@/forms/use-validated-form';
import { useAnnouncement } from '@/hooks/use-announcement';
import { ROUTES } from '@/navigation/routes';
import { selectSessionEndReason } from '@/store/session-slice';
import { signIn } from '@/store/session-thunks';

const credentialsSchema = z.object({ email: emailSchema, password: z.string().min(1) });

export function SignInScreen({ navigation }) {
  const { t } = useTranslation('auth');
  const dispatch = useDispatch();
  const endReason = useSelector(selectSessionEndReason);

  const { control, form, isSubmitting, submit, submitError } = useValidatedForm({
    defaultValues: { email: '', password: '' },
    requiresConnection: true,
    schema: credentialsSchema,
    onSubmit: (credentials) => dispatch(signIn(credentials)),
  });

  return (
    <HeroScreen hero={<WelcomeHero />}>
      <Column gap="md" padding="xs">
        <FormInput
          {...EMAIL_INPUT_PROPS}
          autoComplete="username"
          control={control}
          enterKeyHint="next"
          label={t('email')}
          name="email"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <FormPasswordInput
          autoComplete="current-password"
          control={control}
          enterKeyHint="done"
          label={t('password')}
          name="password"
          onSubmitEditing={submit}
        />
        {endReason ? <SessionEndNotice endReason={endReason} /> : null}
        <ErrorNotice error={submitError} />
        <Column gap="xxs">
          <Button isBusy={isSubmitting} title={t('signIn')} onPress={submit} />
          <Button
            size="small"
            title={t('forgottenPassword')}
            variant="clear"
            onPress={() => navigation.navigate(ROUTES.resetPassword, { email: form.getValues('email') })}
          />
          <Text align="center" color="textSecondary" variant="detail">
            {t('newUser')}
          </Text>
        </Column>
      </Column>
    </HeroScreen>
  );
}

function SessionEndNotice({ endReason }) {
  const { t } = useTranslation('auth');
  const title = t(`endReasons.${endReason}`);

  useAnnouncement(title);

  return <Notice icon="account-alert-outline" message={t(`endAdvice.${endReason}`)} role="alert" title={title} />;
}
