import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ProviderAccessChip } from '@/components/admin/roster-chips';
import { Avatar } from '@/components/avatar';
import { Button } from '@/components/button';
import { CardList } from '@/components/card-list';
import { Row } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { ROUTES } from '@/navigation/routes';
import { selectProviders } from '@/store/roster-slice';

const compareActiveFirst = (first, second) => Number(second.isActive) - Number(first.isActive);

export function StaffScreen({ navigation }) {
  const { t } = useTranslation('admin');
  const providers = [...useSelector(selectProviders)].sort(compareActiveFirst);

  const renderProvider = (provider) => (
    <ListRow
      leading={<Avatar name={provider.displayName} tone={provider.isActive ? 'primary' : 'neutral'} />}
      subtitle={provider.jobTitle}
      title={provider.displayName}
      onPress={() => navigation.navigate(ROUTES.staffMember, { userId: provider.id })}
    >
      <Row>
        <ProviderAccessChip provider={provider} />
      </Row>
    </ListRow>
  );

  return (
    <Screen
      footer={
        <Button
          icon="account-plus-outline"
          title={t('staff.add')}
          onPress={() => navigation.navigate(ROUTES.addProvider)}
        />
      }
      header={<ScreenHeader title={t('staff.title')} />}
      isScrollable={false}
    >
      <CardList data={providers} renderRow={renderProvider} />
    </Screen>
  );
}
