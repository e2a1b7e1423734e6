import { getStartRefusal, scheduleConsultationSchema, TIME_WINDOWS } from '@bendwell/domain/consultations';
import { dateSchema } from '@bendwell/domain/schemas';
import { getZonedMoment } from '@bendwell/domain/time';
import moment from 'moment';
import { z } from 'zod';

import { getLocalDate } from '@/utils/local-dates';

const DEFAULT_DURATION_MIN = 30;

const fieldsSchema = scheduleConsultationSchema
  .pick({ durationMin: true, patientId: true })
  .extend({ date: dateSchema, time: z.iso.time() });

/** The form's date and time are in this phone's time zone. */
export const getStartInstant = ({ date, time }) => moment(`${date}T${time}`).valueOf();

/** Parses the form's values to { patientId, startAt, durationMin }. */
export const createScheduleFormSchema = (clock) =>
  fieldsSchema.transform(({ date, time, ...booking }, context) => {
    const startAt = getStartInstant({ date, time });
    const refusal = getStartRefusal(startAt, clock.getTime());

    if (refusal) {
      context.addIssue({ code: 'custom', params: refusal, path: ['time'] });
    }

    return { ...booking, startAt };
  });

/** Starts at the opening of the window that `request` asks for, unless that has passed. */
export function createScheduleFormValues({ now, patient, request }) {
  const values = {
    patientId: patient?.id ?? null,
    date: getLocalDate(now),
    time: null,
    durationMin: DEFAULT_DURATION_MIN,
  };

  if (!request || !patient) {
    return values;
  }

  const { startTime } = TIME_WINDOWS[request.window];
  const startAt = getZonedMoment(`${request.preferredDate}T${startTime}`, patient.timeZone).valueOf();

  return startAt > now ? { ...values, date: getLocalDate(startAt), time: moment(startAt).format('HH:mm') } : values;
}
