import { MAX_BODY_LENGTH } from '@bendwell/domain/messages';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { InputBox } from '@/components/input-box';
import { MIN_TARGET_SIZE } from '@/theme';

// Text over the limit is kept and explained. This bound only stops a huge paste from overflowing the stored drafts.
const MAX_DRAFT_LENGTH = 5 * MAX_BODY_LENGTH;

export function MessageInput(props) {
  const { t } = useTranslation('messages');

  return (
    <InputBox
      aria-label={t('composer.label')}
      inputStyle={styles.input}
      maxFontSizeMultiplier={1.5}
      maxLength={MAX_DRAFT_LENGTH}
      multiline
      style={styles.box}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  box: { borderRadius: MIN_TARGET_SIZE / 2, flex: 1, minHeight: MIN_TARGET_SIZE },
  input: { maxHeight: 132, minHeight: MIN_TARGET_SIZE, paddingVertical: 13 },
});
