import { addDays, DATE_FORMAT } from '@bendwell/domain/time';
import moment from 'moment';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useDayPlan } from '@/hooks/use-day-plan';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { makeStyles, MIN_TARGET_SIZE, RADII, SPACING } from '@/theme';
import { formatDate } from '@/utils/format-dates';

const ICONS_BY_PROGRESS = { all: 'check-circle', none: 'circle-outline', some: 'circle-slice-3' };
const MIDWEEK_INDEX = 3;

/** Seven full-size targets are wider than the smallest phones, where the row scrolls to show selectedDate. */
export function WeekSelector({ patientId, selectedDate, today, onSelect }) {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const scrollViewRef = useRef(null);
  const monday = moment(today).startOf('isoWeek').format(DATE_FORMAT);
  const dates = Array.from({ length: 7 }, (_, index) => addDays(monday, index));

  function revealSelectedDate() {
    if (dates.indexOf(selectedDate) > MIDWEEK_INDEX) {
      scrollViewRef.current?.scrollToEnd({ animated: false });
    }
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      alwaysBounceHorizontal={false}
      contentContainerStyle={[styles.week, isNarrow && styles.narrowWeek]}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={revealSelectedDate}
    >
      {dates.map((date) => (
        <DayCell
          key={date}
          date={date}
          isSelected={date === selectedDate}
          isToday={date === today}
          patientId={patientId}
          onPress={() => onSelect(date)}
        />
      ))}
    </ScrollView>
  );
}

function DayCell({ date, isSelected, isToday, patientId, onPress }) {
  const { t } = useTranslation('exercises');
  const styles = useStyles();
  const progress = getDayProgress(useDayPlan(patientId, date));
  const color = isSelected ? 'header' : 'onHeader';

  return (
    <Touchable
      aria-label={`${formatDate(date, 'weekdayDayMonthLong')}, ${t(`dayProgress.${progress}`)}`}
      aria-selected={isSelected}
      role="tab"
      style={[styles.cell, isSelected && styles.selectedCell]}
      onPress={onPress}
    >
      <Text color={isSelected ? 'header' : 'onHeaderSecondary'} maxFontSizeMultiplier={1.2} variant="caption">
        {isToday ? t('dates.today') : formatDate(date, 'weekday')}
      </Text>
      <Text color={color} maxFontSizeMultiplier={1.3} variant="title3">
        {formatDate(date, 'day')}
      </Text>
      <Icon color={color} name={ICONS_BY_PROGRESS[progress]} size={16} />
    </Touchable>
  );
}

function getDayProgress({ items, log, nextItem }) {
  if (items.length > 0 && !nextItem) {
    return 'all';
  }

  return Object.keys(log.setsDoneByItemId).length > 0 ? 'some' : 'none';
}

const useStyles = makeStyles(({ colors }) => ({
  cell: {
    alignItems: 'center',
    borderRadius: RADII.button,
    flexGrow: 1,
    gap: 1,
    justifyContent: 'center',
    minHeight: 76,
    width: MIN_TARGET_SIZE,
  },
  narrowWeek: { paddingHorizontal: SPACING.xxs },
  selectedCell: { backgroundColor: colors.onHeader },
  week: { flexGrow: 1, paddingBottom: SPACING.sm, paddingHorizontal: SPACING.sm },
}));
