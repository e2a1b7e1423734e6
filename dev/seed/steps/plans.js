import { savePlan } from '../../../functions/src/plans/save-plan.js';
import { STAFF } from '../people.js';

const STAGES = [
  { startDay: -5, templateId: 'first-weeks' },
  { startDay: 14, templateId: 'building-bend' },
  { startDay: 42, templateId: 'building-strength' },
];
const NOTES_BY_EXERCISE_ID = {
  'heel-slides': 'A plastic bag under your heel makes it easier to slide.',
  'sit-to-stand': 'Use a chair with arms until you feel steady.',
};

async function prescribeStages(context, patient) {
  const lastPrescriptionDay = patient.exit ? patient.lastDay : patient.currentDay;
  const stages = STAGES.filter(({ startDay }) => startDay <= lastPrescriptionDay);

  for (const [baseVersion, { startDay, templateId }] of stages.entries()) {
    const { flexionGoalDeg, items } = await context.database.readDocument(`planTemplates/${templateId}`);

    await savePlan(
      { ...context, callerId: STAFF.physiotherapist.userId, now: patient.getPastInstant(startDay, '08:30') },
      {
        planId: templateId,
        patientId: patient.patientId,
        baseVersion,
        flexionGoalDeg,
        items: items.map((item) => ({ ...item, note: NOTES_BY_EXERCISE_ID[item.exerciseId] })),
      },
    );
  }
}

export async function seedPlans(context, { patients }) {
  for (const patient of patients.filter(({ hasPlan }) => hasPlan)) {
    await prescribeStages(context, patient);
  }
}
