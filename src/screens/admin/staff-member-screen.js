import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { AccessChangeRow, NewPasswordRow } from '@/components/admin/action-rows';
import { PersonCard } from '@/components/admin/person-card';
import { ProviderAccessChip } from '@/components/admin/roster-chips';
import { Button } from '@/components/button';
import { ListCard } from '@/components/card';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { SectionHeading } from '@/components/section-heading';
import { ROUTES } from '@/navigation/routes';
import { selectRosterPatients, selectRosterUser } from '@/store/roster-slice';
import { selectUserId } from '@/store/session-slice';

export function StaffMemberScreen({ navigation, route }) {
  const { t } = useTranslation('admin');
  const provider = useSelector((state) => selectRosterUser(state, route.params.userId));

  return (
    <Screen header={<ScreenHeader title={t('staff.memberTitle')} />}>
      {provider ? <ProviderDetail provider={provider} onNavigate={navigation.navigate} /> : null}
    </Screen>
  );
}

function ProviderDetail({ provider, onNavigate }) {
  const { t } = useTranslation('admin');
  const isOwnAccount = useSelector(selectUserId) === provider.id;
  const patients = useSelector(selectRosterPatients).filter((patient) => patient.providerUserIds.includes(provider.id));
  const subject = { displayName: provider.displayName, userId: provider.id };
  const details = [
    { label: t('fields.jobTitle'), text: provider.jobTitle },
    { label: t('staff.assignedTo'), text: t('counts.patients', { count: patients.length }) },
  ];

  return (
    <>
      <PersonCard chip={<ProviderAccessChip provider={provider} />} details={details} user={provider}>
        <Button
          icon="pencil-outline"
          size="small"
          title={t('form.correctDetails')}
          variant="tonal"
          onPress={() => onNavigate(ROUTES.editProvider, { provider })}
        />
      </PersonCard>
      <SectionHeading title={t('staff.access')} />
      <ListCard>
        {provider.isActive && !isOwnAccount ? <NewPasswordRow user={provider} onNavigate={onNavigate} /> : null}
        {listChangeNames(provider).map((changeName) => (
          <AccessChangeRow key={changeName} changeName={changeName} subject={subject} onNavigate={onNavigate} />
        ))}
      </ListCard>
    </>
  );
}

function listChangeNames({ isActive, isAdmin }) {
  if (!isActive) {
    return ['reactivateProvider'];
  }

  return [isAdmin ? 'revokeAdmin' : 'grantAdmin', 'deactivateProvider'];
}
