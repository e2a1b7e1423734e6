import { useTranslation } from 'react-i18next';

import { SignOutButton } from '@/components/auth/sign-out-button';
import { WelcomeHero } from '@/components/auth/welcome-hero';
import { HeroScreen } from '@/components/hero-screen';
import { LoadingPlaceholder, SkeletonCard } from '@/components/loading-placeholder';

/** Shown between the first sign-in on a phone and the arrival of the patient's record. */
export function AccountLoadingScreen() {
  const { t } = useTranslation('auth');

  return (
    <HeroScreen hero={<WelcomeHero />}>
      <LoadingPlaceholder label={t('loadingAccount')}>
        <SkeletonCard />
      </LoadingPlaceholder>
      <SignOutButton variant="clear" />
    </HeroScreen>
  );
}
