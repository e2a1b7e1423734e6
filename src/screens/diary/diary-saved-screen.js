import { MAX_FUNCTION_TOTAL } from '@bendwell/domain/diary';
import { isHighPain } from '@bendwell/domain/flags';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { CircularProgress } from '@/components/circular-progress';
import { AddEntryButtons } from '@/components/diary/add-entry-buttons';
import { Hero } from '@/components/hero';
import { HeroScreen } from '@/components/hero-screen';
import { Icon } from '@/components/icon';
import { Column } from '@/components/layout';
import { Notice } from '@/components/notice';
import { NotificationPromptCard } from '@/components/notifications/notification-prompt-card';
import { StatisticsRow } from '@/components/statistics-row';
import { SyncFailureNotice, SyncStateChip } from '@/components/sync-status';
import { Text } from '@/components/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { useToday } from '@/hooks/use-today';
import { ROUTES } from '@/navigation/routes';
import { selectDiaryEntry } from '@/store/diary-slice';
import { selectUser } from '@/store/session-slice';

export function DiarySavedScreen({ navigation, route }) {
  const { t } = useTranslation('diary');
  const isNarrow = useIsNarrow();
  const today = useToday();
  const { patientId } = useSelector(selectUser);
  const entry = useSelector((state) => selectDiaryEntry(state, patientId, route.params.date));
  const syncMessage = t(`saved.${entry.syncState}`);

  const openEntry = (date) => navigation.replace(ROUTES.diary, { date });

  useAnnouncement(`${t('saved.title')}. ${syncMessage}`);

  const hero = (
    <Hero>
      <Column align="center" gap="sm" padding="sm">
        {isNarrow ? null : (
          <CircularProgress progress={1} size={120} strokeWidth={11}>
            <Icon color="onHeader" name={entry.syncState === 'failed' ? 'exclamation-thick' : 'check-bold'} size={52} />
          </CircularProgress>
        )}
        <Text align="center" color="onHeader" role="heading" variant="title1">
          {t('saved.title')}
        </Text>
        <Text align="center" color="onHeaderSecondary">
          {syncMessage}
        </Text>
        <SyncStateChip syncState={entry.syncState} />
      </Column>
    </Hero>
  );

  const footer = (
    <Column gap="xs">
      {isHighPain(entry.pain) ? (
        <Button
          icon="lifebuoy"
          size="small"
          title={t('help:title')}
          variant="outline"
          onPress={() => navigation.navigate(ROUTES.help)}
        />
      ) : null}
      <Button title={t('actions.done')} onPress={navigation.popToTop} />
    </Column>
  );

  return (
    <HeroScreen footer={footer} hero={hero}>
      <SyncFailureNotice record={entry} />
      {isHighPain(entry.pain) ? (
        <Notice icon="alert-outline" message={t('saved.highPainMessage')} title={t('saved.highPainTitle')} />
      ) : null}
      <Card>
        <StatisticsRow
          statistics={[
            { value: `${entry.pain}/10`, label: t('pain.label') },
            { value: `${entry.walkMinutes} ${t('walking.unit')}`, label: t('walking.label') },
            { value: `${entry.functionTotal}/${MAX_FUNCTION_TOTAL}`, label: t('function.label') },
          ]}
        />
      </Card>
      <NotificationPromptCard />
      <AddEntryButtons today={today} onSelect={openEntry} />
      <Button
        icon="pencil-outline"
        size="small"
        title={t('saved.edit')}
        variant="clear"
        onPress={() => openEntry(entry.date)}
      />
    </HeroScreen>
  );
}
