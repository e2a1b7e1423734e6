import { pressInOrder } from '../press-in-order.mjs';

const PLAN_TAB = ['Margaret Ellison', ['Plan', 'tab']];
const NEW_PLAN = ['Norma Whitfield', 'Create a plan'];

export const scenes = [
  { name: 'patient-list' },
  { name: 'patient-list-loading', fault: { kind: 'stall', pattern: 'patientSummaries' } },
  { name: 'patient-list-offline', steps: ({ setOnline }) => setOnline(false) },
  {
    name: 'patient-list-no-matches',
    async steps({ page, pressControl }) {
      await pressControl('Search');
      await page.getByRole('searchbox').fill('Zebedee');
    },
  },
  { name: 'diary-tab', steps: pressInOrder('Dennis Hartley') },
  { name: 'diary-tab-adherence', steps: pressInOrder('Joan Adeyemi', ['Exercises', 'tab']) },
  { name: 'diary-tab-empty', steps: pressInOrder('Norma Whitfield', ['Diary', 'tab']) },
  { name: 'diary-entry', steps: pressInOrder('Dennis Hartley', /: pain 8, walked/) },
  { name: 'plan-tab', steps: pressInOrder(...PLAN_TAB) },
  { name: 'plan-tab-empty', steps: pressInOrder('Norma Whitfield') },
  { name: 'plan-version', steps: pressInOrder(...PLAN_TAB, 'Version 1') },
  { name: 'plan-editor', steps: pressInOrder(...PLAN_TAB, 'Edit plan', 'Heel slides', 'Decrease Sets') },
  { name: 'plan-editor-empty', steps: pressInOrder(...NEW_PLAN, 'Save as version 1') },
  { name: 'plan-templates', steps: pressInOrder(...NEW_PLAN, 'Start from a template') },
  { name: 'exercise-picker', steps: pressInOrder(...NEW_PLAN, 'Add from library', ['Heel slides', 'checkbox']) },
  { name: 'settings', steps: pressInOrder('Settings') },
].map((scene) => ({ login: 'provider', ...scene }));
