import { updateFamilyMemberSchema } from '@bendwell/domain/participants';

import { updateFamilyMember } from '@/api/admin-api';
import { CorrectionScreen } from '@/components/admin/correction-screen';
import { AccountFields } from '@/components/admin/form-fields';

export function EditFamilyMemberScreen({ route }) {
  const { displayName, email, id: userId } = route.params.familyMember;

  return (
    <CorrectionScreen
      Fields={AccountFields}
      details={{ displayName, email, userId }}
      schema={updateFamilyMemberSchema}
      sendRequest={updateFamilyMember}
    />
  );
}
