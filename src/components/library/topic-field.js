import { isSameTopic, listTopics } from '@bendwell/domain/resources';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { Button } from '@/components/button';
import { Column } from '@/components/layout';
import { FormInput } from '@/forms/form-input';
import { selectResources } from '@/store/resources-slice';
import { SPACING } from '@/theme';
import { containsSearchWords } from '@/utils/contains-search-words';

/** A text field that suggests the topics in use. */
export function TopicField({ form }) {
  const { t } = useTranslation('library');
  const typedTopic = useWatch({ control: form.control, name: 'topic' });
  const suggestions = listTopics(useSelector(selectResources)).filter(
    (topic) => containsSearchWords([topic], typedTopic) && !isSameTopic(topic, typedTopic),
  );

  return (
    <Column gap="xs">
      <FormInput
        control={form.control}
        label={t('fields.topic')}
        name="topic"
        placeholder={t('fields.topicPlaceholder')}
      />
      {suggestions.length > 0 ? (
        <ScrollView
          contentContainerStyle={styles.suggestions}
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          style={styles.fullWidth}
        >
          {suggestions.map((topic) => (
            <Button
              key={topic}
              size="small"
              title={topic}
              variant="tonal"
              onPress={() => form.setValue('topic', topic, { shouldDirty: true, shouldValidate: true })}
            />
          ))}
        </ScrollView>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  fullWidth: { marginHorizontal: -SPACING.md },
  suggestions: { gap: SPACING.xs, paddingHorizontal: SPACING.md },
});
