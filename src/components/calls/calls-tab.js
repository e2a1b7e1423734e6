import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { PatientConsultations } from '@/components/calls/patient-consultations';
import { ROUTES } from '@/navigation/routes';

export function CallsTab({ patient }) {
  const { t } = useTranslation('calls');
  const navigation = useNavigation();

  const scheduleButton = (
    <Button
      icon="calendar-plus"
      title={t('schedule.title')}
      variant="outline"
      onPress={() => navigation.navigate(ROUTES.scheduleCall, { patientId: patient.id })}
    />
  );

  return <PatientConsultations action={scheduleButton} patient={patient} />;
}
