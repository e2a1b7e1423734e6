import { withFunctionTriggersDisabled } from '@firebase/rules-unit-testing';

import { createDevDependencies } from '../functions/dev-dependencies.js';
import { buildDemoStudy } from './demo-study.js';
import { seedConsultations } from './steps/consultations.js';
import { seedContent } from './steps/content.js';
import { seedDiaries } from './steps/diaries.js';
import { seedExerciseLogs } from './steps/exercise-logs.js';
import { seedMessages } from './steps/messages.js';
import { seedPatients } from './steps/patients.js';
import { seedPlans } from './steps/plans.js';
import { seedResources } from './steps/resources.js';
import { seedRevisions } from './steps/revisions.js';
import { seedRomReadings } from './steps/rom-readings.js';
import { seedSettings } from './steps/settings.js';
import { seedStaff } from './steps/staff.js';
import { seedStatuses } from './steps/statuses.js';

// Each step is a function of (context, study). Statuses come last, because they make a patient read-only.
const STEPS = [
  seedStaff,
  seedSettings,
  seedContent,
  seedResources,
  seedPatients,
  seedPlans,
  seedDiaries,
  seedRevisions,
  seedExerciseLogs,
  seedRomReadings,
  seedMessages,
  seedConsultations,
  seedStatuses,
];

const context = { ...createDevDependencies(), now: Date.now() };
const study = buildDemoStudy(context.now);

// Hundreds of events would delay the first screens, so a step calls the trigger handlers that it needs.
await withFunctionTriggersDisabled(async () => {
  for (const runStep of STEPS) {
    await runStep(context, study);
  }
});
