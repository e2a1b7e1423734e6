import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Button } from '@/components/button';
import { HeroScreen } from '@/components/hero-screen';
import { Row } from '@/components/layout';
import { ComparisonCard, GoalCard } from '@/components/measure/result-cards';
import { ResultHero } from '@/components/measure/result-hero';
import { SyncFailureNotice } from '@/components/sync-status';
import { useConfirmation } from '@/confirm/confirm-provider';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useToday } from '@/hooks/use-today';
import { openTab } from '@/navigation/open-tab';
import { ROUTES } from '@/navigation/routes';
import { getSeriesKey } from '@/rom/series';
import { selectOwnPatient } from '@/store/patients-slice';
import { discardReading, selectGoalDeg, selectReading, selectSeriesByKey } from '@/store/rom-slice';
import { useErrorToast, useToast } from '@/toast/toast-provider';

export function MeasureResultScreen({ navigation, route }) {
  const { t } = useTranslation('rom');
  const today = useToday();
  const patient = useSelector(selectOwnPatient);
  const reading = useSelector((state) => selectReading(state, patient.id, route.params.readingId));
  const series = useSelector((state) => selectSeriesByKey(state, patient.id)[getSeriesKey(reading)]);
  const goalDeg = useSelector((state) => selectGoalDeg(state, patient, reading));
  const earlierReadings = series.readings.filter(({ id }) => id !== reading.id);
  const otherKnee = reading.knee === 'left' ? 'right' : 'left';

  const measureKnee = (knee) => navigation.replace(ROUTES.measure, { knee, motion: reading.motion });

  const footer = (
    <>
      <Button
        title={t('seeProgress')}
        onPress={() => openTab(navigation, ROUTES.progress, { seriesKey: series.key })}
      />
      <Row justify="space-evenly" wrap>
        <Button size="small" title={t('result.again')} variant="clear" onPress={() => measureKnee(reading.knee)} />
        <DiscardButton reading={reading} onDiscarded={() => measureKnee(reading.knee)} />
      </Row>
    </>
  );

  const hero = (
    <ResultHero earlierReadings={earlierReadings} goalDeg={goalDeg} patient={patient} reading={reading} today={today} />
  );

  return (
    <HeroScreen footer={footer} hero={hero}>
      <SyncFailureNotice record={reading} title={t('notSent')} />
      {patient.knee === 'both' ? (
        <Button
          icon="swap-horizontal"
          title={t('result.otherKnee', { context: otherKnee })}
          variant="tonal"
          onPress={() => measureKnee(otherKnee)}
        />
      ) : null}
      <ComparisonCard series={series} today={today} />
      <GoalCard angleDeg={reading.angleDeg} goalDeg={goalDeg} />
    </HeroScreen>
  );
}

function DiscardButton({ reading, onDiscarded }) {
  const { t } = useTranslation('rom');
  const dispatch = useDispatch();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const { run } = useAsyncAction(confirmDiscard, { onError: useErrorToast() });

  async function confirmDiscard() {
    const isConfirmed = await requestConfirmation({
      title: t('result.discardTitle'),
      message: t('result.discardMessage'),
      confirmLabel: t('result.discardConfirm'),
      cancelLabel: t('result.discardCancel'),
      isDestructive: true,
    });

    if (isConfirmed) {
      await dispatch(discardReading(reading));
      showToast(t('result.discarded'));
      onDiscarded();
    }
  }

  return <Button size="small" title={t('result.discard')} variant="clearDanger" onPress={run} />;
}
