import { addDays } from '@bendwell/domain/time';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Button } from '@/components/button';
import { selectIsDiaryDue } from '@/store/diary-slice';

/** A button for each of today and yesterday that has no entry. */
export function AddEntryButtons({ style, today, onSelect }) {
  const { t } = useTranslation('diary');
  const yesterday = addDays(today, -1);
  const isTodayDue = useSelector((state) => selectIsDiaryDue(state, today));
  const isYesterdayDue = useSelector((state) => selectIsDiaryDue(state, yesterday));

  return (
    <>
      {isTodayDue ? (
        <Button
          icon="plus"
          size="small"
          style={style}
          title={t('history.addToday')}
          variant="tonal"
          onPress={() => onSelect(today)}
        />
      ) : null}
      {isYesterdayDue ? (
        <Button
          icon="plus"
          size="small"
          style={style}
          title={t('history.addYesterday')}
          variant="tonal"
          onPress={() => onSelect(yesterday)}
        />
      ) : null}
    </>
  );
}
