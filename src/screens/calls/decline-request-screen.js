import { declineConsultationSchema } from '@bendwell/domain/consultations';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { declineConsultation } from '@/api/consultations-api';
import { RequestCard } from '@/components/calls/request-card';
import { AssignedPatientGuard } from '@/components/patients/assigned-patient-guard';
import { FormInput } from '@/forms/form-input';
import { FormScreen } from '@/forms/form-screen';
import { useDiscardPrompt } from '@/forms/use-discard-prompt';
import { useValidatedForm } from '@/forms/use-validated-form';
import { useToday } from '@/hooks/use-today';
import { useServices } from '@/services/services-context';
import { useToast } from '@/toast/toast-provider';
import { getFirstName } from '@/utils/names';

export function DeclineRequestScreen({ route }) {
  const { patientId, request } = route.params;

  return (
    <AssignedPatientGuard patientId={patientId}>
      {(patient) => <DeclineForm patient={patient} request={request} />}
    </AssignedPatientGuard>
  );
}

function DeclineForm({ patient, request }) {
  const { t } = useTranslation('calls');
  const { firebase } = useServices();
  const navigation = useNavigation();
  const showToast = useToast();
  const today = useToday();

  const declineForm = useValidatedForm({
    defaultValues: { consultationId: request.id, declineNote: '' },
    requiresConnection: true,
    schema: declineConsultationSchema,
    async onSubmit(input) {
      await declineConsultation(firebase, input);
      showToast(t('decline.done'));
      disablePrompt();
      navigation.goBack();
    },
  });
  const { control, form } = declineForm;
  const disablePrompt = useDiscardPrompt(form.formState.isDirty);

  return (
    <FormScreen submitLabel={t('decline.submit')} title={t('decline.title')} validatedForm={declineForm}>
      <RequestCard patient={patient} request={request} today={today} />
      <FormInput
        control={control}
        hint={t('decline.hint')}
        label={t('decline.note', { name: getFirstName(patient.displayName) })}
        multiline
        name="declineNote"
      />
    </FormScreen>
  );
}
