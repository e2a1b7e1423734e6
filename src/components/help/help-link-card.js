import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/card';
import { IconTile } from '@/components/icon-tile';
import { ListRow } from '@/components/list-row';
import { ROUTES } from '@/navigation/routes';

export function HelpLinkCard() {
  const { t } = useTranslation('help');
  const navigation = useNavigation();

  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon="lifebuoy" tone="danger" />}
        subtitle={t('linkDetail')}
        title={t('title')}
        onPress={() => navigation.navigate(ROUTES.help)}
      />
    </ListCard>
  );
}
