import { HIGH_PAIN_THRESHOLD } from '@bendwell/domain/flags';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { Card } from '@/components/card';
import { DiaryChart } from '@/components/diary/diary-chart';
import { Column } from '@/components/layout';
import { LoadingPlaceholder } from '@/components/loading-placeholder';
import { DiaryTableHeader, DiaryTableRow } from '@/components/patients/diary-table';
import { FlagStrips } from '@/components/patients/flag-strips';
import { ReadOnlyNotice } from '@/components/read-only-notice';
import { ScreenList } from '@/components/screen';
import { StatusPlaceholder } from '@/components/status-placeholder';
import { Text } from '@/components/text';
import { ToggleGroup } from '@/components/toggle-group';
import { useQuarterHourTime } from '@/hooks/use-quarter-hour-time';
import { createCaseloadRow } from '@/store/caseload';
import { selectDiaryDays } from '@/store/diary-days';
import { selectHasLoadedDiary } from '@/store/diary-slice';
import { selectSummariesById } from '@/store/patients-slice';
import { RADII } from '@/theme';
import { getFirstName } from '@/utils/names';

const METRICS = ['pain', 'walking', 'function', 'adherence'];

export function DiaryTab({ patient, today }) {
  const { t } = useTranslation('patients');
  const now = useQuarterHourTime();
  const days = useSelector((state) => selectDiaryDays(state, patient.id));
  const hasLoaded = useSelector((state) => selectHasLoadedDiary(state, patient.id));
  const summary = useSelector((state) => selectSummariesById(state)[patient.id]);

  const listHeader = (
    <Column gap="sm">
      <ReadOnlyNotice patient={patient} />
      <FlagStrips now={now} row={createCaseloadRow(patient, summary)} stripStyle={styles.flagStrip} />
      {days.length > 0 ? <TrendCard days={days} today={today} /> : null}
      {days.length > 0 ? <DiaryTableHeader /> : null}
    </Column>
  );

  const emptyState = hasLoaded ? (
    <StatusPlaceholder
      icon="clock-outline"
      illustration="notebook"
      message={t('diary.emptyMessage', { name: getFirstName(patient.displayName) })}
      title={t('diary.emptyTitle')}
    />
  ) : (
    <LoadingPlaceholder label={t('diary:loading')} />
  );

  return (
    <ScreenList
      ListEmptyComponent={emptyState}
      ListHeaderComponent={listHeader}
      data={days}
      gap="none"
      keyExtractor={(day) => day.date}
      renderItem={({ index, item }) => (
        <DiaryTableRow day={item} isLast={index === days.length - 1} patientId={patient.id} today={today} />
      )}
    />
  );
}

function TrendCard({ days, today }) {
  const { t } = useTranslation('patients');
  const [metric, setMetric] = useState('pain');
  const painThreshold = {
    value: HIGH_PAIN_THRESHOLD,
    label: t('diary.threshold', { threshold: HIGH_PAIN_THRESHOLD }),
    color: 'danger',
  };

  return (
    <Card gap="xs">
      <ToggleGroup
        options={METRICS.map((value) => ({ value, label: t(`diary:${value}.label`) }))}
        value={metric}
        onChange={setMetric}
      />
      <DiaryChart days={days} metric={metric} reference={metric === 'pain' ? painThreshold : null} today={today} />
      <Text align="center" color="textSecondary" variant="metadata">
        {t(`diary.captions.${metric}`)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  flagStrip: { borderRadius: RADII.button },
});
