import { enrolPatientSchema } from '@bendwell/domain/participants';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { enrolPatient } from '@/api/admin-api';
import { AdminFormScreen } from '@/components/admin/admin-form-screen';
import { AssignedProvidersField, PatientFields } from '@/components/admin/form-fields';
import { useAdminForm } from '@/hooks/use-admin-form';
import { selectStudySettings } from '@/store/study-slice';
import { createId } from '@/utils/create-id';

const EMPTY_ANSWERS = { displayName: '', email: '', studyId: '', surgeryDate: null, knee: null, providerUserIds: [] };

export function EnrolPatientScreen() {
  const { t } = useTranslation('admin');
  const timeZone = useSelector(selectStudySettings)?.defaultTimeZone ?? null;
  const [patientId] = useState(createId);
  const [userId] = useState(createId);

  const adminForm = useAdminForm({
    defaultValues: { ...EMPTY_ANSWERS, patientId, timeZone, userId },
    schema: enrolPatientSchema,
    sendRequest: enrolPatient,
  });

  return (
    <AdminFormScreen adminForm={adminForm} title={t('enrol.title')}>
      <PatientFields control={adminForm.control}>
        <AssignedProvidersField control={adminForm.control} />
      </PatientFields>
    </AdminFormScreen>
  );
}
