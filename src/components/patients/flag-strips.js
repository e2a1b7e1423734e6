import { getDateInTimeZone } from '@bendwell/domain/time';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { markPainReviewed } from '@/api/patients-api';
import { Icon } from '@/components/icon';
import { Row } from '@/components/layout';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useServices } from '@/services/services-context';
import { MIN_TARGET_SIZE, RADII, SPACING, TONES, useColors } from '@/theme';
import { useErrorToast, useToast } from '@/toast/toast-provider';
import { describeHighPain, describeMissedDiary } from '@/utils/describe-flags';

/** A strip for each reason that the caseload row needs attention. */
export function FlagStrips({ now, row, stripStyle }) {
  const { t } = useTranslation('patients');
  const { patient, summary } = row;

  return (
    <>
      {row.hasHighPain ? (
        <Strip style={stripStyle} text={describeHighPain(summary, getDateInTimeZone(now, patient.timeZone))}>
          <ReviewButton painByDate={summary.unreviewedPainByDate} patient={patient} />
        </Strip>
      ) : null}
      {row.isDiaryMissed ? <Strip style={stripStyle} text={describeMissedDiary(patient, summary, now)} /> : null}
      {row.needsPlan ? (
        <Strip icon="clipboard-text-clock-outline" style={stripStyle} text={t('flags.needsPlan')} tone="accent" />
      ) : null}
    </>
  );
}

function Strip({ children, icon = 'flag', style, text, tone = 'danger' }) {
  const colors = useColors();
  const { background, color } = TONES[tone];

  return (
    <Row style={[styles.strip, { backgroundColor: colors[background] }, style]} wrap>
      <Row basis={150} gap="xxs" style={styles.reason}>
        <Icon color={color} name={icon} size={18} />
        <Text color={color} variant="chip">
          {text}
        </Text>
      </Row>
      {children}
    </Row>
  );
}

function ReviewButton({ painByDate, patient }) {
  const { t } = useTranslation('patients');
  const { firebase } = useServices();
  const colors = useColors();
  const showToast = useToast();
  const showError = useErrorToast();

  async function reviewPain() {
    await markPainReviewed(firebase, { patientId: patient.id, painByDate });
    showToast(t('flags.reviewed', { name: patient.displayName }));
  }

  const { isBusy, run } = useAsyncAction(reviewPain, { requiresConnection: true, onError: showError });

  return (
    <Touchable
      aria-busy={isBusy}
      aria-label={`${t('flags.markReviewed')}: ${patient.displayName}`}
      style={styles.target}
      onPress={() => run()}
    >
      <Row gap="xxs" style={[styles.pill, { backgroundColor: colors.surface }]}>
        {isBusy ? <ActivityIndicator aria-hidden color={colors.danger} /> : null}
        <Text color="danger" variant="chip">
          {t('flags.markReviewed')}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: RADII.pill, minHeight: 32, paddingHorizontal: SPACING.sm },
  reason: { paddingVertical: 9 },
  strip: { columnGap: SPACING.xs, paddingLeft: SPACING.md, paddingRight: SPACING.sm },
  target: { justifyContent: 'center', maxWidth: '100%', minHeight: MIN_TARGET_SIZE, paddingVertical: SPACING.xxs },
});
