import { editSnapshots } from '../edit-snapshots.mjs';
import { lengthenTexts } from '../lengthen-texts.mjs';
import { pressInOrder } from '../press-in-order.mjs';

const PLAN_TAB = ['Margaret Ellison', ['Plan', 'tab']];
const NEW_PLAN = ['Norma Whitfield', 'Create a plan'];

async function findPatientWithLongName({ page, pressControl, signIn }) {
  await editSnapshots(page, lengthenTexts);
  await page.evaluate(() => {
    window.bendwell.services.firebase.countDocuments = async () => 120;
  });
  await signIn('provider');
  await pressControl('Search');
  await page.getByRole('searchbox').fill('Wilhelmina');
}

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
  { name: 'patient-list-long-names', login: null, steps: findPatientWithLongName },
  {
    name: 'plan-tab-long-names',
    login: null,
    async steps(preview) {
      await findPatientWithLongName(preview);
      await pressInOrder('Wilhelmina', ['Plan', 'tab'])(preview);
    },
  },
  {
    name: 'patient-list-empty',
    login: null,
    async steps({ page, signIn }) {
      await editSnapshots(page, (documents, query) => (query.collection === 'patients' ? [] : documents));
      await signIn('provider');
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
