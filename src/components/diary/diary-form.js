import { getEditDeadline } from '@bendwell/domain/diary';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Card, CardHeading } from '@/components/card';
import { ExerciseChecklist } from '@/components/diary/exercise-checklist';
import { FunctionQuestions } from '@/components/diary/function-questions';
import { PainSlider } from '@/components/diary/pain-slider';
import { Column, Row } from '@/components/layout';
import { ErrorNotice } from '@/components/notice';
import { ScreenScrollView } from '@/components/screen';
import { SyncFailureNotice, SyncStateChip } from '@/components/sync-status';
import { Text } from '@/components/text';
import { FormInput } from '@/forms/form-input';
import { useDiaryForm } from '@/hooks/use-diary-form';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { SPACING } from '@/theme';
import { formatDayInSentence, formatTime } from '@/utils/format-dates';
import { getLocalDate } from '@/utils/local-dates';

const SECTIONS_BY_FIELD = { pain: 'pain', walkMinutes: 'walking', steps: 'walking', functionScores: 'function' };

export function DiaryForm({ date, entry, patientId, today, onSaved }) {
  const { t } = useTranslation('diary');
  const scrollRef = useRef(null);
  const sectionOffsetsRef = useRef({});
  const { control, isSubmitting, submit, submitError } = useDiaryForm({
    date,
    entry,
    onInvalid: scrollToFirstError,
    onSaved,
  });
  const context = date === today ? 'today' : 'past';

  function scrollToFirstError(errors) {
    const fieldName = Object.keys(SECTIONS_BY_FIELD).find((name) => errors[name]);

    scrollRef.current.scrollTo({ y: sectionOffsetsRef.current[SECTIONS_BY_FIELD[fieldName]] - SPACING.md });
  }

  function recordOffset(section, event) {
    sectionOffsetsRef.current[section] = event.nativeEvent.layout.y;
  }

  return (
    <ScreenScrollView ref={scrollRef}>
      {entry ? <SavedEntryStatus entry={entry} today={today} /> : null}
      <Card gap="xs" onLayout={(event) => recordOffset('pain', event)}>
        <CardHeading icon="lightning-bolt-outline" title={t('pain.question', { context })} />
        <PainSlider control={control} />
      </Card>
      <Card onLayout={(event) => recordOffset('walking', event)}>
        <CardHeading icon="walk" title={t('walking.question')} />
        <WalkingInputs control={control} />
      </Card>
      <Card onLayout={(event) => recordOffset('function', event)}>
        <CardHeading icon="stairs" title={t('function.question', { context })} />
        <FunctionQuestions control={control} />
      </Card>
      <ExerciseChecklist control={control} date={date} patientId={patientId} />
      <ErrorNotice error={submitError} />
      <Button icon="check" isBusy={isSubmitting} title={t(entry ? 'saveChanges' : 'save')} onPress={submit} />
      <Text align="center" color="textSecondary" variant="detail">
        {entry ? t('editDeadline', describeInstant(getEditDeadline(entry), today)) : t('editWindow')}
      </Text>
    </ScreenScrollView>
  );
}

function describeInstant(instant, today) {
  return { day: formatDayInSentence(getLocalDate(instant), today), time: formatTime(instant) };
}

function SavedEntryStatus({ entry, today }) {
  const { t } = useTranslation('diary');

  if (entry.syncState === 'failed') {
    return <SyncFailureNotice isRemovable record={entry} title={t('syncStates.failed')} />;
  }

  return (
    <Row gap="xs" justify="space-between" wrap>
      <Text color="textSecondary" variant="detail">
        {t('savedAt', describeInstant(entry.updatedAt, today))}
      </Text>
      <SyncStateChip syncState={entry.syncState} />
    </Row>
  );
}

function WalkingInputs({ control }) {
  const { t } = useTranslation('diary');
  const basis = useIsNarrow() ? '100%' : '40%';
  const unit = <Text color="textSecondary">{t('walking.unit')}</Text>;

  return (
    <Row align="flex-start" gap="sm" wrap>
      <Column basis={basis}>
        <FormInput
          control={control}
          inputMode="numeric"
          label={t('walking.minutes')}
          name="walkMinutes"
          returnKeyType="done"
          trailing={unit}
        />
      </Column>
      <Column basis={basis}>
        <FormInput
          control={control}
          inputMode="numeric"
          isOptional
          label={t('walking.steps')}
          name="steps"
          returnKeyType="done"
        />
      </Column>
    </Row>
  );
}
