import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { scheduleConsultation } from '@/api/consultations-api';
import { createScheduleFormSchema, createScheduleFormValues } from '@/call/schedule-form';
import { useDiscardPrompt } from '@/forms/use-discard-prompt';
import { useRequestId } from '@/forms/use-request-id';
import { useValidatedForm } from '@/forms/use-validated-form';
import { useServices } from '@/services/services-context';
import { useToast } from '@/toast/toast-provider';

/** `patient` is null until one has been chosen. With `request`, submitting approves it. */
export function useScheduleForm({ patient, request }) {
  const { t } = useTranslation('calls');
  const { clock, firebase } = useServices();
  const navigation = useNavigation();
  const showToast = useToast();
  const getRequestId = useRequestId();
  const patientId = patient?.id ?? null;

  const scheduleForm = useValidatedForm({
    defaultValues: createScheduleFormValues({ now: clock.getTime(), patient, request }),
    requiresConnection: true,
    schema: createScheduleFormSchema(clock),
    async onSubmit(booking) {
      await scheduleConsultation(firebase, { ...booking, consultationId: request?.id ?? getRequestId(booking) });
      showToast(t('schedule.done', { name: patient.displayName }));
      disablePrompt();
      navigation.goBack();
    },
  });
  const { formState, setValue } = scheduleForm.form;
  const disablePrompt = useDiscardPrompt(formState.isDirty);

  useEffect(() => {
    setValue('patientId', patientId, { shouldValidate: patientId !== null });
  }, [patientId, setValue]);

  return scheduleForm;
}
