import { updateProviderSchema } from '@bendwell/domain/accounts';

import { updateProvider } from '@/api/admin-api';
import { CorrectionScreen } from '@/components/admin/correction-screen';
import { ProviderFields } from '@/components/admin/form-fields';

export function EditProviderScreen({ route }) {
  const { displayName, email, id: userId, jobTitle } = route.params.provider;

  return (
    <CorrectionScreen
      Fields={ProviderFields}
      details={{ displayName, email, jobTitle, userId }}
      schema={updateProviderSchema}
      sendRequest={updateProvider}
    />
  );
}
