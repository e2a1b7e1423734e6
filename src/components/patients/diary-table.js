import { MAX_FUNCTION_TOTAL } from '@bendwell/domain/diary';
import { isHighPain } from '@bendwell/domain/flags';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/icon';
import { Row } from '@/components/layout';
import { TableHeader, TableRow } from '@/components/table';
import { Text } from '@/components/text';
import { ROUTES } from '@/navigation/routes';
import { formatDate } from '@/utils/format-dates';

const FLEX_BY_COLUMN = { date: 1.15, pain: 0.85, walked: 1.2, function: 1.05, exercises: 1.15 };

const createColumns = (t) =>
  Object.entries(FLEX_BY_COLUMN).map(([name, flex]) => ({ flex, title: t(`diary.columns.${name}`) }));

export function DiaryTableHeader() {
  const { t } = useTranslation('patients');

  return <TableHeader columns={createColumns(t)} />;
}

export const DiaryTableRow = memo(function DiaryTableRow({ day, isLast, patientId, today }) {
  const { t } = useTranslation('patients');
  const navigation = useNavigation();
  const { date, doneCount, entry, itemCount } = day;
  const dateText = date === today ? t('dates.today') : formatDate(date, 'dayMonth');
  const entryText = entry
    ? t('diary.entryLabel', { pain: entry.pain, walkMinutes: entry.walkMinutes, functionTotal: entry.functionTotal })
    : t('diary.noEntry');

  return (
    <TableRow
      cells={[
        <Text key="date" variant="bodyStrong">
          {dateText}
        </Text>,
        <PainCell key="pain" pain={entry?.pain} />,
        <ValueCell key="walked" unit={` ${t('diary:walking.unit')}`} value={entry?.walkMinutes} />,
        <ValueCell key="function" unit={`/${MAX_FUNCTION_TOTAL}`} value={entry?.functionTotal} />,
        <ValueCell
          key="exercises"
          unit={` ${t('diary.ofTotal', { total: itemCount })}`}
          value={itemCount > 0 ? doneCount : undefined}
        />,
      ]}
      columns={createColumns(t)}
      isLast={isLast}
      label={t('diary.rowLabel', { count: itemCount, date: dateText, doneCount, entry: entryText })}
      onPress={() => navigation.navigate(ROUTES.patientDiaryEntry, { date, patientId })}
    />
  );
});

function PainCell({ pain }) {
  if (!isHighPain(pain)) {
    return <ValueCell value={pain} />;
  }

  return (
    <Row gap="xxs">
      <Text color="danger" variant="bodyBold">
        {pain}
      </Text>
      <Icon color="danger" name="flag" size={16} />
    </Row>
  );
}

function ValueCell({ unit, value }) {
  if (value === undefined) {
    return <Text color="textSecondary">–</Text>;
  }

  return (
    <Text>
      {value}
      <Text color="textSecondary" variant="detail">
        {unit}
      </Text>
    </Text>
  );
}
