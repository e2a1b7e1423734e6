import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Button } from '@/components/button';
import { PatientConsultations } from '@/components/calls/patient-consultations';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { useSubscriptions } from '@/hooks/use-subscriptions';
import { ROUTES } from '@/navigation/routes';
import { selectCanRecord, selectOwnPatient } from '@/store/patients-slice';
import { selectUserId } from '@/store/session-slice';
import { createOpenConsultationsSubscription } from '@/sync/consultations-subscriptions';

export function CallsScreen({ navigation }) {
  const { t } = useTranslation('calls');
  const userId = useSelector(selectUserId);
  const patient = useSelector(selectOwnPatient);
  const canRequest = useSelector(selectCanRecord);
  const isSyncing = useSubscriptions([createOpenConsultationsSubscription(userId)]);

  const requestButton = (
    <Button
      icon="calendar-plus"
      title={t('request.title')}
      variant="tonal"
      onPress={() => navigation.navigate(ROUTES.requestConsultation)}
    />
  );

  return (
    <Screen
      footer={canRequest ? requestButton : null}
      header={<ScreenHeader isSyncing={isSyncing} title={t('title')} />}
      isScrollable={false}
    >
      <PatientConsultations patient={patient} />
    </Screen>
  );
}
