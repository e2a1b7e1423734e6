import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Button } from '@/components/button';
import { LoadingPlaceholder } from '@/components/loading-placeholder';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { StatusPlaceholder } from '@/components/status-placeholder';
import { openTab } from '@/navigation/open-tab';
import { ROUTES } from '@/navigation/routes';
import { markPatientOpened, selectHasLoadedPatients, selectPatient } from '@/store/patients-slice';

/** Wraps each provider screen about one patient. Renders children(patient), or explains that access has ended. */
export function AssignedPatientGuard({ children, patientId }) {
  const { t } = useTranslation('patients');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const hasLoaded = useSelector(selectHasLoadedPatients);
  const patient = useSelector((state) => selectPatient(state, patientId));

  useEffect(() => {
    dispatch(markPatientOpened(patientId));
  }, [dispatch, patientId]);

  if (patient) {
    return children(patient);
  }

  return (
    <Screen header={<ScreenHeader title={t('roles.patient')} />}>
      {hasLoaded ? (
        <StatusPlaceholder
          icon="lock-outline"
          illustration="notebook"
          message={t('unassigned.message')}
          title={t('unassigned.title')}
        >
          <Button title={t('unassigned.back')} onPress={() => openTab(navigation, ROUTES.patients)} />
        </StatusPlaceholder>
      ) : (
        <LoadingPlaceholder label={t('list.loading')} />
      )}
    </Screen>
  );
}
