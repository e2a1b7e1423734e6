import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { AccessChangeRow, NewPasswordRow } from '@/components/admin/action-rows';
import { FamilySection } from '@/components/admin/family-section';
import { MenuRow } from '@/components/admin/menu-row';
import { PersonCard } from '@/components/admin/person-card';
import { PatientStatusChip } from '@/components/admin/roster-chips';
import { Avatar } from '@/components/avatar';
import { Button } from '@/components/button';
import { ListCard } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { LoadingPlaceholder } from '@/components/loading-placeholder';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { SectionHeading } from '@/components/section-heading';
import { ROUTES } from '@/navigation/routes';
import { selectRosterPatient, selectRosterUsersById } from '@/store/roster-slice';
import { formatDate } from '@/utils/format-dates';
import { formatTimeZone } from '@/utils/time-zones';

const CHANGE_NAMES_BY_STATUS = {
  active: ['completePatient', 'withdrawPatient'],
  completed: ['reactivatePatient', 'withdrawPatient'],
  withdrawn: ['reactivatePatient'],
};

export function ParticipantScreen({ navigation, route }) {
  const { t } = useTranslation('admin');
  const patient = useSelector((state) => selectRosterPatient(state, route.params.patientId));
  const usersById = useSelector(selectRosterUsersById);
  // Patients and users arrive on separate listeners.
  const hasLoaded = Boolean(usersById[patient?.userId]);

  return (
    <Screen header={<ScreenHeader title={t('participant.title')} />}>
      {hasLoaded ? (
        <ParticipantDetail patient={patient} usersById={usersById} onNavigate={navigation.navigate} />
      ) : (
        <LoadingPlaceholder label={t('menu.loading')} />
      )}
    </Screen>
  );
}

function ParticipantDetail({ patient, usersById, onNavigate }) {
  const { t } = useTranslation('admin');
  const user = usersById[patient.userId];
  const subject = { displayName: patient.displayName, patientId: patient.id };
  const details = [
    { label: t('fields.studyId'), text: patient.studyId },
    { label: t('fields.knee'), text: t(`knees.${patient.knee}`) },
    { label: t('fields.surgeryDate'), text: formatDate(patient.surgeryDate, 'dayShortMonthYear') },
    { label: t(`participant.since.${patient.status}`), text: formatDate(patient.statusChangedAt, 'dayShortMonthYear') },
    { label: t('fields.timeZone'), text: formatTimeZone(patient.timeZone) },
  ];

  const listUsers = (userIds) => userIds.map((userId) => usersById[userId]).filter(Boolean);

  return (
    <>
      <PersonCard chip={<PatientStatusChip status={patient.status} />} details={details} user={user}>
        <Button
          icon="pencil-outline"
          size="small"
          title={t('form.correctDetails')}
          variant="tonal"
          onPress={() => onNavigate(ROUTES.editPatient, { email: user.email, patient })}
        />
      </PersonCard>
      <SectionHeading title={t('fields.providerUserIds')} />
      <ListCard>
        {listUsers(patient.providerUserIds).map(({ displayName, id, jobTitle }) => (
          <ListRow
            key={id}
            accessible
            leading={<Avatar name={displayName} size={40} />}
            subtitle={jobTitle}
            title={displayName}
          />
        ))}
        <MenuRow
          icon="account-switch-outline"
          title={t('assign.title')}
          onPress={() => onNavigate(ROUTES.assignProviders, { patient })}
        />
      </ListCard>
      <FamilySection familyMembers={listUsers(patient.familyUserIds)} patient={patient} />
      <SectionHeading title={t('participant.account')} />
      <ListCard>
        <NewPasswordRow user={user} onNavigate={onNavigate} />
        <MenuRow icon="history" title={t('audit.title')} onPress={() => onNavigate(ROUTES.auditTrail, subject)} />
        {CHANGE_NAMES_BY_STATUS[patient.status].map((changeName) => (
          <AccessChangeRow key={changeName} changeName={changeName} subject={subject} onNavigate={onNavigate} />
        ))}
      </ListCard>
    </>
  );
}
