import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TextLink } from '@/components/text-link';
import { FormInput } from '@/forms/form-input';

export function FormPasswordInput(props) {
  const { t } = useTranslation('auth');
  const [isVisible, setIsVisible] = useState(false);

  const toggle = (
    <TextLink
      aria-label={t(isVisible ? 'hidePassword' : 'showPassword')}
      icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
      title={t(isVisible ? 'hide' : 'show')}
      onPress={() => setIsVisible(!isVisible)}
    />
  );

  return (
    <FormInput autoCapitalize="none" autoCorrect={false} secureTextEntry={!isVisible} trailing={toggle} {...props} />
  );
}
