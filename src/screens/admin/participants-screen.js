import { isReadOnly } from '@bendwell/domain/patients';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { PatientStatusChip } from '@/components/admin/roster-chips';
import { Avatar } from '@/components/avatar';
import { Button } from '@/components/button';
import { CardList } from '@/components/card-list';
import { Row } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { HeaderAction, ScreenHeader } from '@/components/screen-header';
import { SearchBox } from '@/components/search-box';
import { SectionTabs } from '@/components/section-tabs';
import { StatusPlaceholder } from '@/components/status-placeholder';
import { Text } from '@/components/text';
import { ROUTES } from '@/navigation/routes';
import { selectRosterPatients, selectRosterUsersById } from '@/store/roster-slice';
import { SPACING } from '@/theme';
import { containsSearchWords } from '@/utils/contains-search-words';

const FILTERS = ['all', 'active', 'completed', 'withdrawn'];

const listSearchedTexts = ({ familyUserIds, studyId, userId }, usersById) => [
  studyId,
  ...[userId, ...familyUserIds].flatMap((id) => [usersById[id]?.displayName, usersById[id]?.email]),
];

export function ParticipantsScreen({ navigation }) {
  const { t } = useTranslation('admin');
  const allPatients = useSelector(selectRosterPatients);
  const usersById = useSelector(selectRosterUsersById);
  const [filter, setFilter] = useState('all');
  const [searchText, setSearchText] = useState('');
  const patients = allPatients
    .filter((patient) => filter === 'all' || patient.status === filter)
    .filter((patient) => containsSearchWords(listSearchedTexts(patient, usersById), searchText));

  const openEnrolment = () => navigation.navigate(ROUTES.enrolPatient);

  if (allPatients.length === 0) {
    return (
      <Screen header={<ScreenHeader title={t('participants.title')} />}>
        <StatusPlaceholder
          icon="account-plus-outline"
          illustration="seated"
          message={t('participants.emptyMessage')}
          title={t('participants.emptyTitle')}
        >
          <Button title={t('enrol.title')} onPress={openEnrolment} />
        </StatusPlaceholder>
      </Screen>
    );
  }

  const renderPatient = (patient) => (
    <ListRow
      leading={<Avatar name={patient.displayName} />}
      subtitle={`${patient.studyId} · ${t(`knees.${patient.knee}`)}`}
      title={patient.displayName}
      onPress={() => navigation.navigate(ROUTES.participant, { patientId: patient.id })}
    >
      {usersById[patient.userId]?.mustChangePassword ? (
        <Text color="accentText" variant="detail">
          {t('chips.temporaryPassword')}
        </Text>
      ) : null}
      {isReadOnly(patient) ? (
        <Row style={styles.status}>
          <PatientStatusChip status={patient.status} />
        </Row>
      ) : null}
    </ListRow>
  );

  const header = (
    <ScreenHeader
      actions={<HeaderAction icon="plus" label={t('participants.enrol')} onPress={openEnrolment} />}
      title={t('participants.title')}
    >
      <SearchBox
        label={t('participants.searchLabel')}
        style={styles.search}
        value={searchText}
        onChangeText={setSearchText}
      />
      <SectionTabs
        tabs={FILTERS.map((value) => ({ value, label: t(`participants.filters.${value}`) }))}
        value={filter}
        onChange={setFilter}
      />
    </ScreenHeader>
  );

  return (
    <Screen header={header} isScrollable={false}>
      <CardList
        ListEmptyComponent={
          <StatusPlaceholder
            icon="account-search-outline"
            message={t('participants.noMatchesMessage')}
            title={t('participants.noMatchesTitle')}
          />
        }
        data={patients}
        renderRow={renderPatient}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginBottom: SPACING.xxs, marginHorizontal: SPACING.md },
  status: { marginTop: SPACING.xxs },
});
