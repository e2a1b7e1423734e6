import { isReadOnly } from '@bendwell/domain/patients';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { Avatar } from '@/components/avatar';
import { CardSegment } from '@/components/card-segment';
import { ListRow } from '@/components/list-row';
import { Screen, ScreenList } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { SearchBox } from '@/components/search-box';
import { StatusPlaceholder } from '@/components/status-placeholder';
import { ROUTES } from '@/navigation/routes';
import { selectPatients } from '@/store/patients-slice';
import { SPACING } from '@/theme';
import { containsSearchWords } from '@/utils/contains-search-words';

const nameCollator = new Intl.Collator();

export function PatientPickerScreen({ navigation }) {
  const { t } = useTranslation('calls');
  const [searchText, setSearchText] = useState('');
  const patients = useSelector(selectPatients)
    .filter(
      (patient) => !isReadOnly(patient) && containsSearchWords([patient.displayName, patient.studyId], searchText),
    )
    .sort((first, second) => nameCollator.compare(first.displayName, second.displayName));

  const renderPatient = ({ index, item: patient }) => (
    <CardSegment isFirst={index === 0} isLast={index === patients.length - 1}>
      <ListRow
        leading={<Avatar name={patient.displayName} />}
        subtitle={`${patient.studyId} · ${t(`knees.${patient.knee}`)}`}
        title={patient.displayName}
        onPress={() => navigation.popTo(ROUTES.scheduleCall, { patientId: patient.id })}
      />
    </CardSegment>
  );

  return (
    <Screen header={<ScreenHeader title={t('schedule.choosePatient')} />} isScrollable={false}>
      <ScreenList
        ListEmptyComponent={
          <StatusPlaceholder
            icon="magnify"
            message={t('schedule.noPatientsMessage')}
            title={t('schedule.noPatientsTitle')}
          />
        }
        ListHeaderComponent={
          <SearchBox
            label={t('schedule.search')}
            style={styles.search}
            value={searchText}
            onChangeText={setSearchText}
          />
        }
        data={patients}
        gap="none"
        renderItem={renderPatient}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginBottom: SPACING.sm },
});
