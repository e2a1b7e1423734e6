import { CredentialsScreen } from '@/components/admin/credentials-screen';
import { FormScreen } from '@/forms/form-screen';

/** A FormScreen that gives way to the temporary password, if one is issued. adminForm is the result of useAdminForm. */
export function AdminFormScreen({ adminForm, ...props }) {
  const { closeScreen, credentials } = adminForm;

  return credentials ? (
    <CredentialsScreen credentials={credentials} onDone={closeScreen} />
  ) : (
    <FormScreen validatedForm={adminForm} {...props} />
  );
}
