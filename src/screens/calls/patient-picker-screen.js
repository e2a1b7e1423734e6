import { isReadOnly } from '@bendwell/domain/patients';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Avatar } from '@/components/avatar';
import { CardList } from '@/components/card-list';
import { ListRow } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { StatusPlaceholder } from '@/components/status-placeholder';
import { ROUTES } from '@/navigation/routes';
import { selectPatients } from '@/store/patients-slice';
import { containsSearchWords } from '@/utils/contains-search-words';
import { compareByName } from '@/utils/names';

export function PatientPickerScreen({ navigation }) {
  const { t } = useTranslation('calls');
  const [searchText, setSearchText] = useState('');
  const patients = useSelector(selectPatients)
    .filter(
      (patient) => !isReadOnly(patient) && containsSearchWords([patient.displayName, patient.studyId], searchText),
    )
    .sort(compareByName);

  const renderPatient = (patient) => (
    <ListRow
      leading={<Avatar name={patient.displayName} />}
      subtitle={`${patient.studyId} · ${t(`knees.${patient.knee}`)}`}
      title={patient.displayName}
      onPress={() => navigation.popTo(ROUTES.scheduleCall, { patientId: patient.id })}
    />
  );

  const emptyState = (
    <StatusPlaceholder icon="magnify" message={t('schedule.noPatientsMessage')} title={t('schedule.noPatientsTitle')} />
  );

  return (
    <Screen header={<ScreenHeader title={t('schedule.choosePatient')} />} isScrollable={false}>
      <CardList
        ListEmptyComponent={emptyState}
        data={patients}
        renderRow={renderPatient}
        searchProps={{ label: t('schedule.search'), value: searchText, onChangeText: setSearchText }}
      />
    </Screen>
  );
}
