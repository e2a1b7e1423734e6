import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/card';
import { InputBox } from '@/components/input-box';
import { Markdown } from '@/components/learn/markdown';
import { Text } from '@/components/text';
import { ToggleGroup } from '@/components/toggle-group';
import { FormField } from '@/forms/form-field';

/** Edits a resource's Markdown body, and previews it as its readers will see it. */
export function BodyField({ control }) {
  const { t } = useTranslation('library');
  const [mode, setMode] = useState('write');
  const {
    field: { ref, value, onBlur, onChange },
    fieldState: { error },
  } = useController({ control, name: 'body' });

  const modeOptions = [
    { value: 'write', icon: 'pencil-outline', label: t('body.write') },
    { value: 'preview', icon: 'eye-outline', label: t('body.preview') },
  ];

  return (
    <FormField errorMessage={error?.message} hint={mode === 'write' ? t('body.hint') : null} label={t('body.label')}>
      <ToggleGroup options={modeOptions} value={mode} onChange={setMode} />
      {mode === 'write' ? (
        <InputBox
          ref={ref}
          aria-label={t('body.label')}
          hasError={Boolean(error)}
          multiline
          style={styles.box}
          value={value ?? ''}
          onBlur={onBlur}
          onChangeText={onChange}
        />
      ) : (
        <BodyPreview body={value} />
      )}
    </FormField>
  );
}

function BodyPreview({ body }) {
  const { t } = useTranslation('library');

  return (
    <Card style={styles.box}>
      {body?.trim() ? <Markdown source={body} /> : <Text color="textSecondary">{t('body.emptyPreview')}</Text>}
    </Card>
  );
}

const styles = StyleSheet.create({
  box: { minHeight: 200 },
});
