import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { ROUTES } from '@/navigation/routes';

export function JoinButton({ call, ...props }) {
  const { t } = useTranslation('calls');
  const navigation = useNavigation();

  return (
    <Button
      icon="video"
      title={t('join')}
      onPress={() => navigation.navigate(ROUTES.call, { consultationId: call.id })}
      {...props}
    />
  );
}
