import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { Figure } from '@/components/figure';
import { Column } from '@/components/layout';
import { ErrorNotice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { StatusPlaceholder } from '@/components/status-placeholder';
import { Text } from '@/components/text';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { openTab } from '@/navigation/open-tab';
import { ROUTES } from '@/navigation/routes';
import { RADII, SPACING } from '@/theme';
import { formatAngle } from '@/utils/format-angles';

const ICONS_BY_OUTCOME = {
  interrupted: 'pause',
  noReading: 'timer-sand',
  outOfRange: 'alert-outline',
  unavailable: 'cellphone-off',
};
const FIGURES_BY_MOTION = {
  extension: require('@/assets/figures/measure-phone-on-shin.svg'),
  flexion: require('@/assets/figures/measure-knee-bent.svg'),
};

export function AttemptFailure({ header, motion, outcome, onRetry }) {
  const { t } = useTranslation('rom');
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const canRetry = outcome !== 'unavailable';

  const footer = (
    <>
      {canRetry ? <Button icon="restore" title={t('tryAgain')} onPress={onRetry} /> : null}
      <Button
        title={t('actions.backToHome')}
        variant={canRetry ? 'clear' : 'primary'}
        onPress={() => openTab(navigation, ROUTES.home)}
      />
    </>
  );

  return (
    <Screen footer={footer} header={header}>
      <StatusPlaceholder
        icon={ICONS_BY_OUTCOME[outcome]}
        illustration={isNarrow ? null : 'seated'}
        message={t(`failures.${outcome}.message`, { context: motion })}
        title={t(`failures.${outcome}.title`)}
      />
    </Screen>
  );
}

/** A reading that is not stored yet: extension awaits the patient's answer, and flexion is being saved. */
export function ReadingReview({ header, reading, saveAction, onCancel }) {
  const { t } = useTranslation('rom');
  const isNarrow = useIsNarrow();
  const { error, isBusy, run } = saveAction;
  const values = { angle: formatAngle(reading), context: reading.motion };
  // Once a save has started, the reading is in the outbox.
  const canCancel = reading.motion === 'extension' && !isBusy && !error;

  const footer = (
    <Column gap="xs">
      <ErrorNotice error={error} />
      <Button icon="check" isBusy={isBusy} title={t('review.save', values)} onPress={() => run(reading)} />
      {canCancel ? <Button title={t('review.cancel', values)} variant="outline" onPress={onCancel} /> : null}
    </Column>
  );

  return (
    <Screen footer={footer} header={header}>
      <Column gap="sm" justify="center" padding="sm" style={styles.review}>
        {isNarrow ? null : (
          <Figure knee={reading.knee} source={FIGURES_BY_MOTION[reading.motion]} style={styles.figure} />
        )}
        <Text align="center" role="heading" variant="title1">
          {t('review.title', values)}
        </Text>
        <Text align="center" color="textSecondary">
          {t('review.message', values)}
        </Text>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  figure: { aspectRatio: 3 / 2, borderRadius: RADII.card, marginBottom: SPACING.sm, width: '100%' },
  review: { flexGrow: 1 },
});
