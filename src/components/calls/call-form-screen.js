import { Button } from '@/components/button';
import { Column } from '@/components/layout';
import { ErrorNotice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';

/** validatedForm is the result of useValidatedForm, and `children` are its fields. */
export function CallFormScreen({ children, submitLabel, title, validatedForm: { isSubmitting, submit, submitError } }) {
  const footer = (
    <Column gap="xs">
      <ErrorNotice error={submitError} />
      <Button isBusy={isSubmitting} title={submitLabel} onPress={submit} />
    </Column>
  );

  return (
    <Screen footer={footer} header={<ScreenHeader leading="close" title={title} />}>
      {children}
    </Screen>
  );
}
