import { StyleSheet, View } from 'react-native';

import { DateBlock } from '@/components/calls/date-block';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { StatusChip } from '@/components/status-chip';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { SPACING } from '@/theme';
import { getConsultationDate } from '@/utils/format-consultation';
import { formatDate } from '@/utils/format-dates';

/** A date block beside a consultation's text, spoken as one sentence. `chip` has the props of a StatusChip. */
export function ConsultationRow({ chip, consultation, details, overline, title, today, onPress }) {
  const isNarrow = useIsNarrow();
  const Container = onPress ? Touchable : View;
  const date = getConsultationDate(consultation);
  const scheduledTone = date === today ? 'solid' : 'primary';
  const spokenParts = [overline, formatDate(date, 'weekdayDayMonthLong'), title, ...details, chip?.label];

  return (
    <Container
      accessible
      aria-label={spokenParts.filter(Boolean).join('. ')}
      style={styles.row}
      {...(onPress && { onPress })}
    >
      <DateBlock date={date} tone={consultation.status === 'scheduled' ? scheduledTone : 'neutral'} />
      <Column flex={1} style={styles.text}>
        <DetailText text={overline} />
        <Text variant="title3">{title}</Text>
        {details.map((detail, index) => (
          <DetailText key={index} text={detail} />
        ))}
        {chip ? (
          <Row style={styles.chip}>
            <StatusChip {...chip} />
          </Row>
        ) : null}
      </Column>
      {onPress && !isNarrow ? <Icon color="textSecondary" name="chevron-right" /> : null}
    </Container>
  );
}

function DetailText({ text }) {
  return text ? (
    <Text color="textSecondary" numberOfLines={3} variant="detail">
      {text}
    </Text>
  ) : null;
}

const styles = StyleSheet.create({
  chip: { marginTop: SPACING.xxs },
  row: { alignItems: 'center', flexDirection: 'row' },
  text: { gap: 1, marginLeft: 14 },
});
