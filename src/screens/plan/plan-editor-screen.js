import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Column } from '@/components/layout';
import { ErrorNotice } from '@/components/notice';
import { AssignedPatientGuard } from '@/components/patients/assigned-patient-guard';
import { GoalEditor } from '@/components/plan/goal-editor';
import { NewerPlanNotice } from '@/components/plan/newer-plan-notice';
import { PlanItemEditor } from '@/components/plan/plan-item-editor';
import { TemplateButton } from '@/components/plan/template-button';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { StatusPlaceholder } from '@/components/status-placeholder';
import { FieldError } from '@/forms/form-field';
import { usePlanForm } from '@/hooks/use-plan-form';
import { ROUTES } from '@/navigation/routes';

export function PlanEditorScreen({ navigation, route }) {
  const { patientId, pickedExerciseIds } = route.params;

  return (
    <AssignedPatientGuard patientId={patientId}>
      {(patient) => <PlanEditor navigation={navigation} patient={patient} pickedExerciseIds={pickedExerciseIds} />}
    </AssignedPatientGuard>
  );
}

function PlanEditor({ navigation, patient, pickedExerciseIds }) {
  const { t } = useTranslation('plan');
  const planForm = usePlanForm(patient.id);
  const [expandedExerciseId, setExpandedExerciseId] = useState(null);
  const { basePlan, control, form, itemArray, newerPlan } = planForm;
  const itemErrors = form.formState.errors.items;
  const subtitle = basePlan
    ? t('editor.subtitle', { name: patient.displayName, version: (newerPlan ?? basePlan).version })
    : patient.displayName;

  const addPickedExercises = useEffectEvent(() => {
    planForm.addExercises(pickedExerciseIds);
    navigation.setParams({ pickedExerciseIds: undefined });
  });

  useEffect(() => {
    if (pickedExerciseIds) {
      addPickedExercises();
    }
  }, [pickedExerciseIds]);

  const openPicker = () =>
    navigation.navigate(ROUTES.exercisePicker, { plannedExerciseIds: itemArray.fields.map((item) => item.exerciseId) });

  const footer = (
    <Column gap="xs">
      <FieldError label={t('tabs.exercises')} message={itemErrors?.message ?? itemErrors?.root?.message} />
      {newerPlan ? (
        <NewerPlanNotice patientId={patient.id} plan={newerPlan} onAccept={planForm.acceptNewerPlan} />
      ) : (
        <ErrorNotice error={planForm.submitError} />
      )}
      <Button
        disabled={Boolean(newerPlan)}
        isBusy={planForm.isSubmitting}
        title={t('editor.save', { version: planForm.nextVersion })}
        onPress={planForm.submit}
      />
    </Column>
  );

  return (
    <Screen
      footer={footer}
      header={<ScreenHeader leading="close" subtitle={subtitle} title={t(basePlan ? 'edit' : 'editor.newTitle')} />}
    >
      {itemArray.fields.length === 0 ? (
        <StatusPlaceholder
          icon="clipboard-plus-outline"
          message={t('editor.emptyMessage')}
          title={t('editor.emptyTitle')}
        />
      ) : null}
      {itemArray.fields.map(({ exerciseId, id }, index) => (
        <PlanItemEditor
          key={id}
          basePlan={basePlan}
          control={control}
          index={index}
          isExpanded={exerciseId === expandedExerciseId || Boolean(itemErrors?.[index])}
          onMoveUp={index > 0 ? () => itemArray.swap(index, index - 1) : null}
          onRemove={() => itemArray.remove(index)}
          onToggle={() => setExpandedExerciseId(exerciseId === expandedExerciseId ? null : exerciseId)}
        />
      ))}
      <Button icon="plus" size="small" title={t('editor.addFromLibrary')} variant="outline" onPress={openPicker} />
      <TemplateButton hasItems={itemArray.fields.length > 0} onSelect={planForm.applyTemplate} />
      <GoalEditor control={control} />
    </Screen>
  );
}
