import { updatePatientSchema } from '@bendwell/domain/participants';

import { updatePatient } from '@/api/admin-api';
import { CorrectionScreen } from '@/components/admin/correction-screen';
import { PatientFields } from '@/components/admin/form-fields';

export function EditPatientScreen({ route }) {
  const { email, patient } = route.params;
  const { displayName, id: patientId, knee, studyId, surgeryDate, timeZone } = patient;

  return (
    <CorrectionScreen
      Fields={PatientFields}
      details={{ displayName, email, knee, patientId, studyId, surgeryDate, timeZone }}
      schema={updatePatientSchema}
      sendRequest={updatePatient}
    />
  );
}
