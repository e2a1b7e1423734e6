import { MAX_ADVANCE_DAY_COUNT, requestConsultationSchema, TIME_WINDOWS } from '@bendwell/domain/consultations';
import { addDays, getDateInTimeZone } from '@bendwell/domain/time';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { requestConsultation } from '@/api/consultations-api';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';
import { FormChoiceGroup } from '@/forms/form-choice-group';
import { FormDateTimeInput } from '@/forms/form-date-time-input';
import { FormInput } from '@/forms/form-input';
import { FormScreen } from '@/forms/form-screen';
import { useDiscardPrompt } from '@/forms/use-discard-prompt';
import { useRequestId } from '@/forms/use-request-id';
import { useValidatedForm } from '@/forms/use-validated-form';
import { useQuarterHourTime } from '@/hooks/use-quarter-hour-time';
import { useServices } from '@/services/services-context';
import { selectOwnPatient } from '@/store/patients-slice';
import { selectStudySettings } from '@/store/study-slice';
import { useToast } from '@/toast/toast-provider';
import { formatWindowHours } from '@/utils/format-consultation';

const formSchema = requestConsultationSchema.omit({ consultationId: true, patientId: true });

export function RequestConsultationScreen({ navigation }) {
  const { t } = useTranslation('calls');
  const { firebase } = useServices();
  const showToast = useToast();
  const getRequestId = useRequestId();
  const patient = useSelector(selectOwnPatient);
  const studySettings = useSelector(selectStudySettings);
  const today = getDateInTimeZone(useQuarterHourTime(), patient.timeZone);

  const requestForm = useValidatedForm({
    defaultValues: { preferredDate: null, window: null, reason: '' },
    requiresConnection: true,
    schema: formSchema,
    async onSubmit(request) {
      await requestConsultation(firebase, { ...request, consultationId: getRequestId(request), patientId: patient.id });
      showToast(t('request.sent'));
      disablePrompt();
      navigation.goBack();
    },
  });
  const { control, form } = requestForm;
  const disablePrompt = useDiscardPrompt(form.formState.isDirty);

  const windowOptions = Object.keys(TIME_WINDOWS).map((value) => ({
    value,
    label: t(`windows.${value}`),
    detail: formatWindowHours(value),
  }));

  return (
    <FormScreen submitLabel={t('request.submit')} title={t('request.title')} validatedForm={requestForm}>
      <Text color="textSecondary">{t('request.intro')}</Text>
      <FormDateTimeInput
        control={control}
        label={t('request.date')}
        maximumDate={addDays(today, MAX_ADVANCE_DAY_COUNT)}
        minimumDate={today}
        name="preferredDate"
      />
      <FormChoiceGroup
        control={control}
        label={t('request.window')}
        layout="list"
        name="window"
        options={windowOptions}
      />
      <FormInput control={control} label={t('request.reason')} multiline name="reason" />
      {studySettings ? <Notice icon="phone-outline" message={t('request.urgent', { replace: studySettings })} /> : null}
    </FormScreen>
  );
}
