import { useTranslation } from 'react-i18next';

import { InputBox } from '@/components/input-box';
import { TextLink } from '@/components/text-link';

export function SearchBox({ label, value, onChangeText, ...props }) {
  const { t } = useTranslation();

  return (
    <InputBox
      aria-label={label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      icon="magnify"
      placeholder={label}
      role="searchbox"
      trailing={value ? <TextLink title={t('actions.clear')} onPress={() => onChangeText('')} /> : null}
      value={value}
      onChangeText={onChangeText}
      {...props}
    />
  );
}
