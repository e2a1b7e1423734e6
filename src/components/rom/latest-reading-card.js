import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Svg, { Circle, Path } from 'react-native-svg';
import { useSelector } from 'react-redux';

import { createDateAxis, createLinePath, createValueScale, createValueTicks } from '@/components/chart/chart-geometry';
import { GlanceCard } from '@/components/home/glance-card';
import { Row } from '@/components/layout';
import { Text } from '@/components/text';
import { ROUTES } from '@/navigation/routes';
import { createPoint, getSeriesKey } from '@/rom/series';
import { selectHasLoadedReadings, selectLatestReading, selectSeriesByKey } from '@/store/rom-slice';
import { useColors } from '@/theme';
import { formatAngle, formatAngleDirection, formatAngleMagnitude } from '@/utils/format-angles';
import { formatDayInSentence } from '@/utils/format-dates';

const SPARKLINE_SIZE = { width: 62, height: 36 };
const SPARKLINE_BOUNDS = { left: 2, right: 57, top: 5, bottom: 31 };

export function LatestReadingCard({ patient, today }) {
  const { t } = useTranslation('rom');
  const navigation = useNavigation();
  const reading = useSelector((state) => selectLatestReading(state, patient.id));
  const seriesByKey = useSelector((state) => selectSeriesByKey(state, patient.id));

  if (!reading) {
    return <NoReadingCard patient={patient} />;
  }

  const series = seriesByKey[getSeriesKey(reading)];
  const seriesName = t(`series.${series.key}`);
  const day = formatDayInSentence(createPoint(reading).date, today);
  const { syncState } = reading;

  return (
    <GlanceCard
      detail={syncState === 'failed' ? t('syncStates.failed') : t('glance.measured', { day })}
      icon="angle-acute"
      label={t('glance.label', { angle: formatAngle(reading), context: syncState, day, series: seriesName })}
      title={reading.knee === patient.knee ? t('glance.title', { context: reading.motion }) : seriesName}
      onPress={() => navigation.navigate(ROUTES.progress, { seriesKey: series.key })}
    >
      <Row gap="xs" justify="space-between">
        <Text variant="metric">{formatAngleMagnitude(reading)}</Text>
        {reading.motion === 'flexion' ? (
          <Sparkline points={series.points} />
        ) : (
          <Text flex={1} variant="detail">
            {formatAngleDirection(reading)}
          </Text>
        )}
      </Row>
    </GlanceCard>
  );
}

function NoReadingCard({ patient }) {
  const { t } = useTranslation('rom');
  const navigation = useNavigation();
  const hasLoaded = useSelector((state) => selectHasLoadedReadings(state, patient.id));
  const title = t('glance.title', { context: 'flexion' });
  const status = t(hasLoaded ? 'glance.empty' : 'glance.notLoaded');

  return (
    <GlanceCard
      detail={t('glance.emptyDetail')}
      icon="angle-acute"
      label={`${title}: ${status}`}
      title={title}
      onPress={() => navigation.navigate(ROUTES.measure)}
    >
      <Text variant="title3">{status}</Text>
    </GlanceCard>
  );
}

function Sparkline({ points }) {
  const colors = useColors();

  if (points.length < 2) {
    return null;
  }

  const { getX } = createDateAxis(points, points.at(-1).date, SPARKLINE_BOUNDS);
  const getY = createValueScale(createValueTicks(points.map(({ value }) => value)), SPARKLINE_BOUNDS);
  const coordinates = points.map(({ date, value }) => ({ x: getX(date), y: getY(value) }));

  return (
    <Svg {...SPARKLINE_SIZE}>
      <Path
        d={createLinePath(coordinates)}
        fill="none"
        stroke={colors.primary}
        strokeLinecap="round"
        strokeLinejoin="round"
        strokeWidth={2.5}
      />
      <Circle cx={coordinates.at(-1).x} cy={coordinates.at(-1).y} fill={colors.accent} r={4.5} />
    </Svg>
  );
}
