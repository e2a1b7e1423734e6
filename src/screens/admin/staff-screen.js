import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ProviderAccessChip } from '@/components/admin/roster-chips';
import { Avatar } from '@/components/avatar';
import { Button } from '@/components/button';
import { CardSegment } from '@/components/card-segment';
import { ListRow } from '@/components/list-row';
import { Screen, ScreenList } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { ROUTES } from '@/navigation/routes';
import { selectProviders } from '@/store/roster-slice';

const compareActiveFirst = (first, second) => Number(second.isActive) - Number(first.isActive);

export function StaffScreen({ navigation }) {
  const { t } = useTranslation('admin');
  const providers = [...useSelector(selectProviders)].sort(compareActiveFirst);

  const renderProvider = ({ index, item: provider }) => (
    <CardSegment isFirst={index === 0} isLast={index === providers.length - 1}>
      <ListRow
        leading={<Avatar name={provider.displayName} tone={provider.isActive ? 'primary' : 'neutral'} />}
        subtitle={provider.jobTitle}
        title={provider.displayName}
        trailing={<ProviderAccessChip provider={provider} />}
        onPress={() => navigation.navigate(ROUTES.staffMember, { userId: provider.id })}
      />
    </CardSegment>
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
      <ScreenList data={providers} gap="none" renderItem={renderProvider} />
    </Screen>
  );
}
