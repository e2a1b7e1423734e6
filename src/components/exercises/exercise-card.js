import { Divider } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { DownloadControl, DownloadFailureNotice } from '@/components/downloads/download-control';
import { ExercisePicture } from '@/components/exercises/exercise-picture';
import { PrescriptionRow } from '@/components/exercises/prescription-row';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { StatusChip } from '@/components/status-chip';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { estimateRoundMinutes } from '@/exercises/guided-timing';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { selectExercise } from '@/store/exercises-slice';
import { SPACING } from '@/theme';
import { formatHoldAndFrequency, formatSets } from '@/utils/format-prescription';

const describeItem = (item, status) =>
  [item.name, formatSets(item), formatHoldAndFrequency(item), status?.label].filter(Boolean).join(', ');

/** `status` is the props of a StatusChip, or null. `action` goes beside the download control. */
export function FeaturedExerciseCard({ action, item, status, onOpen, onStart }) {
  const { t } = useTranslation('exercises');
  const TitleLayout = useIsNarrow() ? Column : Row;

  return (
    <Card gap="xs" padding="xs">
      <Touchable aria-label={t('watch', { name: item.name })} onPress={onOpen}>
        <ExercisePicture exerciseId={item.exerciseId} size="featured" />
        <Row gap="xxs" justify="flex-end" style={styles.pictureChips} wrap>
          {status ? <StatusChip {...status} tone="surface" /> : null}
          <StatusChip icon="play-circle" label={t('status.next')} tone="surface" />
        </Row>
      </Touchable>
      <Column gap="sm" style={styles.featuredBody}>
        <TitleLayout gap="xs">
          <Touchable aria-label={describeItem(item, status)} style={styles.featuredTitle} onPress={onOpen}>
            <Text variant="title2">{item.name}</Text>
            <Text color="textSecondary" variant="detail">
              {t('duration', { count: estimateRoundMinutes(item) })}
            </Text>
          </Touchable>
          <Button
            aria-label={`${t('start')}: ${item.name}`}
            icon="play"
            size="small"
            title={t('start')}
            onPress={onStart}
          />
        </TitleLayout>
        <PrescriptionRow prescription={item} />
      </Column>
      <CardFooter action={action} item={item} />
    </Card>
  );
}

export function ExerciseCard({ action, item, status, onOpen }) {
  const isNarrow = useIsNarrow();

  return (
    <Card gap="xs" padding="xs">
      <Touchable aria-label={describeItem(item, status)} onPress={onOpen}>
        <Row align={isNarrow ? 'flex-start' : 'center'} gap="sm">
          <ExercisePicture exerciseId={item.exerciseId} size={isNarrow ? 'thumbnail' : 'compact'} />
          <Column align="flex-start" flex={1} gap="xxs">
            <View>
              <Text variant="title3">{item.name}</Text>
              <Text>{formatSets(item)}</Text>
              <Text color="textSecondary" variant="detail">
                {formatHoldAndFrequency(item)}
              </Text>
            </View>
            {status ? <StatusChip {...status} /> : null}
          </Column>
        </Row>
      </Touchable>
      <CardFooter action={action} item={item} />
    </Card>
  );
}

function CardFooter({ action, item }) {
  const { t } = useTranslation('exercises');
  const videoKey = useSelector((state) => selectExercise(state, item.exerciseId)?.videoKey);

  return (
    <>
      {item.note ? (
        <Row accessible align="flex-start" aria-label={`${t('note')}: ${item.note}`} gap="xs" style={styles.note}>
          <Icon name="message-text-outline" size={20} />
          <Text variant="detail">{item.note}</Text>
        </Row>
      ) : null}
      <DownloadFailureNotice videoKey={videoKey} />
      {videoKey || action ? (
        <View style={styles.controls}>
          <Divider />
          <Row justify="space-between" style={styles.controlRow} wrap>
            <DownloadControl name={item.name} videoKey={videoKey} />
            {action ? <View style={styles.action}>{action}</View> : null}
          </Row>
        </View>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  action: { maxWidth: '100%', paddingVertical: SPACING.sm },
  controlRow: { columnGap: SPACING.xs },
  controls: { marginBottom: -SPACING.xs, paddingHorizontal: SPACING.xs },
  featuredBody: { paddingHorizontal: SPACING.xs, paddingVertical: SPACING.xxs },
  featuredTitle: { flexGrow: 1, flexShrink: 1 },
  note: { paddingBottom: SPACING.xxs, paddingHorizontal: SPACING.xs },
  pictureChips: { left: SPACING.xs, position: 'absolute', right: SPACING.xs, top: SPACING.xs },
});
