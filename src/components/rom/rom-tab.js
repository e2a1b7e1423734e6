import { MEASURED_KNEES, MOTIONS } from '@bendwell/domain/rom';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Card } from '@/components/card';
import { Column } from '@/components/layout';
import { LoadingPlaceholder } from '@/components/loading-placeholder';
import { ReadOnlyNotice } from '@/components/read-only-notice';
import { RomChart } from '@/components/rom/rom-chart';
import { SeriesSummary } from '@/components/rom/series-summary';
import { ScreenList, ScreenScrollView } from '@/components/screen';
import { StatusPlaceholder } from '@/components/status-placeholder';
import { TableHeader, TableRow } from '@/components/table';
import { Text } from '@/components/text';
import { ToggleGroup } from '@/components/toggle-group';
import { createPoint, getDefaultKnee, getReadingMoment, getSeriesKey, hasReadings } from '@/rom/series';
import { selectHasLoadedReadings, selectSeriesByKey } from '@/store/rom-slice';
import { formatAngle } from '@/utils/format-angles';
import { formatDay, formatTime } from '@/utils/format-dates';
import { getFirstName } from '@/utils/names';

export function RomTab({ patient, today }) {
  const { t } = useTranslation('rom');
  const [knee, setKnee] = useState(getDefaultKnee(patient));
  const [motion, setMotion] = useState('flexion');
  const seriesByKey = useSelector((state) => selectSeriesByKey(state, patient.id));
  const series = seriesByKey[getSeriesKey({ knee, motion })];
  const measuredSeries = Object.values(seriesByKey).filter(hasReadings);

  if (measuredSeries.length === 0) {
    return <EmptyTab patient={patient} />;
  }

  const columns = [
    { flex: 1, title: t('provider.columns.date') },
    { flex: 0.6, title: t('provider.columns.time') },
    { flex: 1.7, title: t(`provider.motions.${motion}`) },
  ];

  const listHeader = (
    <Column gap="sm">
      <ReadOnlyNotice patient={patient} />
      <Card gap="xs">
        {measuredSeries.some((measured) => measured.knee !== patient.knee) ? (
          <ToggleGroup
            options={MEASURED_KNEES.map((value) => ({ value, label: t(`knees.${value}`) }))}
            value={knee}
            onChange={setKnee}
          />
        ) : null}
        <ToggleGroup
          options={MOTIONS.map((value) => ({ value, label: t(`provider.motions.${value}`) }))}
          value={motion}
          onChange={setMotion}
        />
        <SeriesSummary series={series} today={today} />
        <RomChart patient={patient} series={series} today={today} />
        <Text align="center" color="textSecondary" variant="metadata">
          {t('provider.caption')}
        </Text>
      </Card>
      {hasReadings(series) ? <TableHeader columns={columns} /> : null}
    </Column>
  );

  return (
    <ScreenList
      ListHeaderComponent={listHeader}
      data={[...series.readings].reverse()}
      gap="none"
      renderItem={({ index, item }) => (
        <ReadingRow columns={columns} isLast={index === series.readings.length - 1} reading={item} today={today} />
      )}
    />
  );
}

function ReadingRow({ columns, isLast, reading, today }) {
  const { t } = useTranslation('rom');
  const date = formatDay(createPoint(reading).date, today);
  const time = formatTime(getReadingMoment(reading));
  const angle = formatAngle(reading);

  const cells = [
    <Text key="date" variant="bodyStrong">
      {date}
    </Text>,
    <Text key="time" color="textSecondary">
      {time}
    </Text>,
    <Text key="angle" variant="bodyStrong">
      {angle}
    </Text>,
  ];

  return (
    <TableRow cells={cells} columns={columns} isLast={isLast} label={t('provider.rowLabel', { angle, date, time })} />
  );
}

function EmptyTab({ patient }) {
  const { t } = useTranslation('rom');
  const hasLoaded = useSelector((state) => selectHasLoadedReadings(state, patient.id));

  return (
    <ScreenScrollView>
      <ReadOnlyNotice patient={patient} />
      {hasLoaded ? (
        <StatusPlaceholder
          icon="angle-acute"
          illustration="seated"
          message={t('provider.emptyMessage', { name: getFirstName(patient.displayName) })}
          title={t('provider.emptyTitle')}
        />
      ) : (
        <LoadingPlaceholder label={t('loading')} />
      )}
    </ScreenScrollView>
  );
}
