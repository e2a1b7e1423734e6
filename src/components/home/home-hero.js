import { countDaysBetween } from '@bendwell/domain/time';
import { useNavigation } from '@react-navigation/native';
import { Trans, useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Button } from '@/components/button';
import { CircularProgress } from '@/components/circular-progress';
import { Hero } from '@/components/hero';
import { Column, Row } from '@/components/layout';
import { SettingsButton, SyncMarker } from '@/components/screen-header';
import { Text } from '@/components/text';
import { estimateRoundMinutes } from '@/exercises/guided-timing';
import { calculateDayProgress, countRoundsDone, getStartPosition, isMidRound } from '@/exercises/rounds';
import { useDayPlan } from '@/hooks/use-day-plan';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { ROUTES } from '@/navigation/routes';
import { selectCanRecord } from '@/store/patients-slice';
import { formatSets } from '@/utils/format-prescription';
import { getFirstName } from '@/utils/names';

const CAPTION_MAX_FONT_SCALE = 1.5;

export function HomeHero({ isSyncing, patient, today, user }) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const canRecord = useSelector(selectCanRecord);
  const dayPlan = useDayPlan(patient.id, today);
  const hasPlan = dayPlan.items.length > 0;
  const canStart = canRecord && dayPlan.nextItem !== null;
  const values = { context: user.role, name: getFirstName(patient.displayName) };

  return (
    <Hero>
      <Row gap="xs">
        <Column flex={1}>
          <Text color="onHeader" maxFontSizeMultiplier={1.5} role="heading" variant="title1">
            {t('greeting', { name: getFirstName(user.displayName) })}
          </Text>
          {user.role === 'family' ? (
            <Text color="onHeaderSecondary">{t('supporting', { name: patient.displayName })}</Text>
          ) : null}
          <SurgeryDayText dayCount={countDaysBetween(patient.surgeryDate, today)} role={user.role} />
        </Column>
        <SyncMarker isSyncing={isSyncing} />
        <SettingsButton />
      </Row>
      {hasPlan && canRecord ? <DayProgress {...dayPlan} /> : null}
      {canStart ? <StartButton {...dayPlan} /> : null}
      {hasPlan && !canStart ? (
        <Button
          icon="play"
          title={t('seeExercises', values)}
          variant="inverse"
          onPress={() => navigation.navigate(ROUTES.exercises)}
        />
      ) : null}
    </Hero>
  );
}

function StartButton({ checkpoint, log, nextItem }) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const isResuming = isMidRound(getStartPosition(log, nextItem, checkpoint));

  return (
    <Button
      icon="play"
      title={t(isResuming ? 'exercises:continueExercises' : 'startExercises')}
      variant="inverse"
      onPress={() => navigation.navigate(ROUTES.guidedSession, { itemId: nextItem.id })}
    />
  );
}

function SurgeryDayText({ dayCount, role }) {
  return (
    <Text color="onHeaderSecondary">
      <Trans
        components={{ bold: <Text color="onHeader" variant="bodyBold" /> }}
        context={role}
        count={Math.abs(dayCount)}
        i18nKey={dayCount > 0 ? 'afterSurgery' : 'beforeSurgery'}
        ns="home"
      />
    </Text>
  );
}

function DayProgress({ doneCount, items, log, nextItem }) {
  const { t } = useTranslation('home');
  const isNarrow = useIsNarrow();

  return (
    <Row gap={isNarrow ? 'md' : 'lg'} wrap>
      <CircularProgress
        label={t('ring.label', { doneCount, count: items.length })}
        progress={calculateDayProgress(log, items)}
        size={isNarrow ? 132 : 148}
        strokeWidth={13}
      >
        <Text color="onHeader" maxFontSizeMultiplier={1} variant={items.length < 10 ? 'metric' : 'title1'}>
          {doneCount}
          <Text color="onHeader" maxFontSizeMultiplier={1} variant="title3">{` ${t('ring.of')} `}</Text>
          {items.length}
        </Text>
        <Text color="onHeaderSecondary" maxFontSizeMultiplier={1} variant="detail">
          {t('ring.doneToday')}
        </Text>
      </CircularProgress>
      {nextItem ? (
        <NextExerciseCaption item={nextItem} log={log} />
      ) : (
        <RingCaption details={[t('allDoneDetail')]} label={t('todayExercises')} title={t('allDone')} />
      )}
    </Row>
  );
}

function NextExerciseCaption({ item, log }) {
  const { t } = useTranslation('exercises');
  const roundNumber = Math.min(countRoundsDone(log, item) + 1, item.timesPerDay);

  return (
    <RingCaption
      details={[formatSets(item), t('duration', { count: estimateRoundMinutes(item) })]}
      label={roundNumber > 1 ? t('round', { number: roundNumber, total: item.timesPerDay }) : t('home:nextExercise')}
      title={item.name}
    />
  );
}

function RingCaption({ details, label, title }) {
  return (
    <Column basis={110} gap="xxs">
      <Text color="onHeaderSecondary" maxFontSizeMultiplier={CAPTION_MAX_FONT_SCALE} variant="detail">
        {label}
      </Text>
      <Text color="onHeader" maxFontSizeMultiplier={CAPTION_MAX_FONT_SCALE} variant="title2">
        {title}
      </Text>
      <Column>
        {details.map((detail) => (
          <Text key={detail} color="onHeaderSecondary" maxFontSizeMultiplier={CAPTION_MAX_FONT_SCALE}>
            {detail}
          </Text>
        ))}
      </Column>
    </Column>
  );
}
