import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { ChoiceGroup } from '@/components/choice-group';
import { Figure } from '@/components/figure';
import { Icon } from '@/components/icon';
import { Column } from '@/components/layout';
import { RomChart } from '@/components/rom/rom-chart';
import { SeriesSummary } from '@/components/rom/series-summary';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { hasReadings, isOperatedKnee } from '@/rom/series';
import { selectSeriesByKey } from '@/store/rom-slice';
import { MIN_TARGET_SIZE, RADII, SPACING } from '@/theme';

/** Charts the series named seriesKey, or else the first with readings. onMeasure is null for a read-only account. */
export function RomCard({ patient, seriesKey, today, onMeasure, onSelectSeries }) {
  const { t } = useTranslation('rom');
  const [isChoosing, setIsChoosing] = useState(false);
  const seriesByKey = useSelector((state) => selectSeriesByKey(state, patient.id));
  const allSeries = Object.values(seriesByKey);
  const operatedSeries = allSeries.filter(({ knee }) => isOperatedKnee(patient, knee));
  const listedSeries = [...new Set([...operatedSeries, ...allSeries.filter(hasReadings)])];

  if (!allSeries.some(hasReadings)) {
    return onMeasure ? <FirstReadingCard knee={patient.knee} onMeasure={onMeasure} /> : null;
  }

  const series = seriesByKey[seriesKey] ?? listedSeries.find(hasReadings);

  function selectSeries(key) {
    setIsChoosing(false);
    onSelectSeries(key);
  }

  return (
    <Card gap="xxs" style={styles.card}>
      <Touchable
        aria-label={t('chart.chooseLabel', { series: t(`series.${series.key}`) })}
        style={styles.selector}
        onPress={() => setIsChoosing(true)}
      >
        <Text variant="title3">{t(`series.${series.key}`)}</Text>
        <Icon name="menu-down" size={28} />
      </Touchable>
      <SeriesSummary series={series} today={today} />
      <RomChart patient={patient} series={series} today={today} />
      {isChoosing ? (
        <Sheet title={t('chart.choose')} onDismiss={() => setIsChoosing(false)}>
          <ChoiceGroup
            label={t('chart.choose')}
            layout="list"
            options={listedSeries.map(({ key }) => ({ value: key, label: t(`series.${key}`) }))}
            value={series.key}
            onChange={selectSeries}
          />
        </Sheet>
      ) : null}
    </Card>
  );
}

function FirstReadingCard({ knee, onMeasure }) {
  const { t } = useTranslation('progress');

  return (
    <Card gap="xxs" padding="xs">
      <Figure knee={knee} source={require('@/assets/figures/measure-knee-bent.svg')} style={styles.figure} />
      <Column gap="xs" padding="xs">
        <Text role="heading" variant="title2">
          {t('noReadings.title')}
        </Text>
        <Text color="textSecondary">{t('noReadings.message')}</Text>
        <Button icon="angle-acute" title={t('rom:title')} onPress={onMeasure} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.sm, paddingTop: SPACING.xxs },
  figure: { borderRadius: RADII.control, height: 180 },
  // zIndex keeps the summary, which the negative margin pulls up, from covering part of the target.
  selector: {
    alignItems: 'center',
    flexDirection: 'row',
    marginBottom: -SPACING.sm,
    minHeight: MIN_TARGET_SIZE,
    zIndex: 1,
  },
});
