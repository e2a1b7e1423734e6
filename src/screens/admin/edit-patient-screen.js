import { updatePatientSchema } from '@bendwell/domain/participants';
import { useTranslation } from 'react-i18next';

import { updatePatient } from '@/api/admin-api';
import { AdminFormScreen } from '@/components/admin/admin-form-screen';
import { PatientFields, ReasonField } from '@/components/admin/form-fields';
import { useAdminForm } from '@/hooks/use-admin-form';

export function EditPatientScreen({ route }) {
  const { t } = useTranslation('admin');
  const { email, patient } = route.params;
  const { displayName, id: patientId, knee, studyId, surgeryDate, timeZone } = patient;

  const adminForm = useAdminForm({
    defaultValues: { displayName, email, knee, patientId, reason: '', studyId, surgeryDate, timeZone },
    schema: updatePatientSchema,
    sendRequest: updatePatient,
    successMessage: t('form.detailsSaved'),
  });

  return (
    <AdminFormScreen
      adminForm={adminForm}
      submitLabel={t('form.save')}
      subtitle={displayName}
      title={t('form.correctDetails')}
    >
      <PatientFields control={adminForm.control} />
      <ReasonField control={adminForm.control} />
    </AdminFormScreen>
  );
}
