import { planContentSchema } from '@bendwell/domain/plans';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { savePlan } from '@/api/plans-api';
import { useDiscardPrompt } from '@/forms/use-discard-prompt';
import { useRequestId } from '@/forms/use-request-id';
import { useValidatedForm } from '@/forms/use-validated-form';
import { useServices } from '@/services/services-context';
import { selectExercisesById } from '@/store/exercises-slice';
import { selectActivePlan } from '@/store/plans-slice';
import { useToast } from '@/toast/toast-provider';

const createFormItem = ({ exerciseId, name, sets, reps, holdSec, timesPerDay, note }) => ({
  exerciseId,
  name,
  sets,
  reps,
  holdSec,
  timesPerDay,
  note: note ?? '',
});

/** The plan editor's state. basePlan is the version that it started from, and newerPlan a colleague's later one. */
export function usePlanForm(patientId) {
  const { t } = useTranslation('plan');
  const { firebase } = useServices();
  const navigation = useNavigation();
  const showToast = useToast();
  const getRequestId = useRequestId();
  const exercisesById = useSelector(selectExercisesById);
  const activePlan = useSelector((state) => selectActivePlan(state, patientId));
  const [basePlan, setBasePlan] = useState(activePlan);
  const [submittedPlanId, setSubmittedPlanId] = useState(null);
  const baseVersion = basePlan?.version ?? 0;

  const planForm = useValidatedForm({
    defaultValues: {
      flexionGoalDeg: activePlan?.flexionGoalDeg ?? null,
      items: activePlan?.items.map(createFormItem) ?? [],
    },
    requiresConnection: true,
    schema: planContentSchema,
    async onSubmit(content) {
      const input = { ...content, baseVersion, patientId };
      const planId = getRequestId(input);

      setSubmittedPlanId(planId);
      await savePlan(firebase, { ...input, planId });
      showToast(t('saved', { version: baseVersion + 1 }));
      disablePrompt();
      navigation.goBack();
    },
  });
  const { control, form } = planForm;
  const disablePrompt = useDiscardPrompt(form.formState.isDirty);
  const itemArray = useFieldArray({ control, name: 'items' });

  function addExercises(exerciseIds) {
    const exercises = exerciseIds.map((exerciseId) => exercisesById[exerciseId]);

    itemArray.append(
      exercises.map(({ defaultPrescription, id, name }) =>
        createFormItem({ ...defaultPrescription, exerciseId: id, name }),
      ),
      { shouldFocus: false },
    );
  }

  function applyTemplate(template) {
    const availableItems = template.items.filter(({ exerciseId }) => exercisesById[exerciseId]?.isArchived === false);

    itemArray.replace(
      availableItems.map((item) => createFormItem({ ...item, name: exercisesById[item.exerciseId].name })),
    );
    form.setValue('flexionGoalDeg', template.flexionGoalDeg, { shouldDirty: true });
  }

  return {
    ...planForm,
    acceptNewerPlan: () => setBasePlan(activePlan),
    addExercises,
    applyTemplate,
    basePlan,
    itemArray,
    newerPlan: activePlan?.version > baseVersion && activePlan.id !== submittedPlanId ? activePlan : null,
    nextVersion: baseVersion + 1,
  };
}
