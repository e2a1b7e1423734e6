import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ListCard } from '@/components/card';
import { AddEntryButtons } from '@/components/diary/add-entry-buttons';
import { DiaryEntryRow } from '@/components/diary/diary-entry-row';
import { IconTile } from '@/components/icon-tile';
import { ListRow } from '@/components/list-row';
import { SectionHeading } from '@/components/section-heading';
import { TextLink } from '@/components/text-link';
import { ROUTES } from '@/navigation/routes';
import { selectDiaryEntries } from '@/store/diary-slice';

const SHOWN_ENTRY_COUNT = 3;

export function RecentEntries({ patientId, today }) {
  const { t } = useTranslation('diary');
  const navigation = useNavigation();
  const entries = useSelector((state) => selectDiaryEntries(state, patientId));

  return (
    <>
      <SectionHeading title={t('history.title')}>
        {entries.length > 0 ? (
          <TextLink title={t('actions.seeAll')} onPress={() => navigation.navigate(ROUTES.diaryHistory)} />
        ) : null}
      </SectionHeading>
      <ListCard>
        {entries.length === 0 ? (
          <ListRow
            leading={<IconTile icon="notebook-outline" />}
            subtitle={t('progress:noEntries')}
            title={t('history.emptyTitle')}
          />
        ) : null}
        {entries.slice(0, SHOWN_ENTRY_COUNT).map((entry) => (
          <DiaryEntryRow key={entry.date} entry={entry} patientId={patientId} today={today} />
        ))}
      </ListCard>
      <AddEntryButtons today={today} onSelect={(date) => navigation.navigate(ROUTES.diary, { date })} />
    </>
  );
}
