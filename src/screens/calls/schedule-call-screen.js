import { MAX_ADVANCE_DAY_COUNT } from '@bendwell/domain/consultations';
import { addDays } from '@bendwell/domain/time';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { getStartInstant } from '@/call/schedule-form';
import { BookedCalls } from '@/components/calls/booked-calls';
import { RequestCard } from '@/components/calls/request-card';
import { PickerBox } from '@/components/input-box';
import { FormChoiceGroup } from '@/forms/form-choice-group';
import { FormDateTimeInput } from '@/forms/form-date-time-input';
import { FormField } from '@/forms/form-field';
import { FormScreen } from '@/forms/form-screen';
import { useScheduleForm } from '@/hooks/use-schedule-form';
import { useToday } from '@/hooks/use-today';
import { ROUTES } from '@/navigation/routes';
import { selectPatient } from '@/store/patients-slice';
import { formatPatientTime } from '@/utils/format-consultation';

const DURATIONS_MIN = [15, 20, 30, 45, 60];

export function ScheduleCallScreen({ navigation, route }) {
  const { patientId, request } = route.params;
  const { t } = useTranslation('calls');
  const today = useToday();
  const patient = useSelector((state) => selectPatient(state, patientId));
  const scheduleForm = useScheduleForm({ patient, request });
  const { control } = scheduleForm;
  const [date, time] = useWatch({ control, name: ['date', 'time'] });

  const durationOptions = DURATIONS_MIN.map((value) => ({
    value,
    label: String(value),
    spokenLabel: t('schedule.minutes', { count: value }),
  }));

  return (
    <FormScreen submitLabel={t('schedule.submit')} title={t('schedule.title')} validatedForm={scheduleForm}>
      {request && patient ? (
        <RequestCard patient={patient} request={request} today={today} />
      ) : (
        <PatientField control={control} patient={patient} onPress={() => navigation.navigate(ROUTES.patientPicker)} />
      )}
      <FormDateTimeInput
        control={control}
        label={t('schedule.date')}
        maximumDate={addDays(today, MAX_ADVANCE_DAY_COUNT)}
        minimumDate={today}
        name="date"
      />
      <FormDateTimeInput
        control={control}
        hint={patient && time ? formatPatientTime(getStartInstant({ date, time }), patient) : null}
        label={t('schedule.time')}
        mode="time"
        name="time"
      />
      <FormChoiceGroup
        control={control}
        label={t('schedule.duration')}
        layout="score"
        name="durationMin"
        options={durationOptions}
      />
      <BookedCalls date={date} patientId={patientId} />
    </FormScreen>
  );
}

function PatientField({ control, patient, onPress }) {
  const { t } = useTranslation('calls');
  const { fieldState } = useController({ control, name: 'patientId' });

  return (
    <FormField errorMessage={fieldState.error?.message} label={t('schedule.patient')}>
      <PickerBox
        hasError={fieldState.invalid}
        icon="account-outline"
        label={t('schedule.patient')}
        placeholder={t('schedule.choosePatient')}
        text={patient?.displayName}
        onPress={onPress}
      />
    </FormField>
  );
}
