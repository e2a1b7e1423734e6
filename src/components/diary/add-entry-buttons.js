import { addDays } from '@bendwell/domain/time';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Button } from '@/components/button';
import { selectIsDiaryDue } from '@/store/diary-slice';

/** A button for each of today and yesterday that has no entry. */
export function AddEntryButtons({ today, ...props }) {
  const { t } = useTranslation('diary');

  return (
    <>
      <AddEntryButton date={today} title={t('history.addToday')} {...props} />
      <AddEntryButton date={addDays(today, -1)} title={t('history.addYesterday')} {...props} />
    </>
  );
}

function AddEntryButton({ date, style, title, onSelect }) {
  const isDue = useSelector((state) => selectIsDiaryDue(state, date));

  return isDue ? (
    <Button icon="plus" size="small" style={style} title={title} variant="tonal" onPress={() => onSelect(date)} />
  ) : null;
}
