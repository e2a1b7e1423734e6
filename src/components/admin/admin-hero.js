import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { Button } from '@/components/button';
import { Hero } from '@/components/hero';
import { Column, Row } from '@/components/layout';
import { SettingsButton, SyncMarker } from '@/components/screen-header';
import { Text } from '@/components/text';
import { ROUTES } from '@/navigation/routes';
import { selectHasLoadedRoster, selectRosterPatients } from '@/store/roster-slice';
import { SPACING } from '@/theme';

const STATUSES = ['active', 'completed', 'withdrawn'];

export function AdminHero({ isSyncing }) {
  const { t } = useTranslation('admin');
  const navigation = useNavigation();
  const hasLoaded = useSelector(selectHasLoadedRoster);
  const patients = useSelector(selectRosterPatients);

  return (
    <Hero style={styles.hero}>
      <Row gap="xs">
        <Text color="onHeader" flex={1} maxFontSizeMultiplier={1.5} role="heading" variant="title1">
          {t('tabs.admin')}
        </Text>
        <SyncMarker isSyncing={isSyncing} />
        <SettingsButton />
      </Row>
      <Row gap="xs" style={styles.counts} wrap>
        {STATUSES.map((status) => (
          <Column key={status} accessible style={styles.count}>
            <Text color="onHeader" maxFontSizeMultiplier={1.5} variant="metric">
              {hasLoaded ? patients.filter((patient) => patient.status === status).length : '–'}
            </Text>
            <Text color="onHeaderSecondary">{t(`statuses.${status}`)}</Text>
          </Column>
        ))}
      </Row>
      <Button
        disabled={!hasLoaded}
        icon="account-plus-outline"
        title={t('enrol.title')}
        variant="inverse"
        onPress={() => navigation.navigate(ROUTES.enrolPatient)}
      />
    </Hero>
  );
}

const styles = StyleSheet.create({
  count: { flexGrow: 1, minWidth: '30%' },
  counts: { marginBottom: SPACING.xs },
  hero: { gap: SPACING.sm },
});
