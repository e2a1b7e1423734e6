import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Figure } from '@/components/figure';
import { Hero } from '@/components/hero';
import { Row } from '@/components/layout';
import { Text } from '@/components/text';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { SPACING } from '@/theme';

export function WelcomeHero() {
  const { t } = useTranslation('auth');
  const isNarrow = useIsNarrow();

  return (
    <Hero hasDecoration={false} style={styles.hero}>
      <Row gap="sm" style={styles.brand}>
        <Figure source={require('@/assets/figures/logo-inverse.svg')} style={styles.logo} />
        <Text color="onHeader" maxFontSizeMultiplier={1.3} role="heading" variant="metric">
          {t('appName')}
        </Text>
      </Row>
      <Text align="center" color="onHeaderSecondary">
        {t('tagline')}
      </Text>
      {isNarrow ? null : (
        <Figure contentFit="contain" source={require('@/assets/figures/welcome.svg')} style={styles.figure} />
      )}
    </Hero>
  );
}

const styles = StyleSheet.create({
  brand: { marginTop: SPACING.sm },
  figure: { height: 231, marginBottom: -SPACING.lg, marginTop: SPACING.xs, width: 321 },
  hero: { alignItems: 'center', gap: SPACING.xs },
  logo: { height: 48, width: 48 },
});
