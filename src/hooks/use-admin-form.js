import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError } from '@/errors/describe-error';
import { useValidatedForm } from '@/forms/use-validated-form';
import { useLeavePrompt } from '@/hooks/use-leave-prompt';
import { useServices } from '@/services/services-context';
import { useToast } from '@/toast/toast-provider';

const FIELD_NAMES_BY_REASON = {
  'admin.emailInUse': 'email',
  'admin.studyIdInUse': 'studyId',
};

const getRefusedFieldName = (error) => FIELD_NAMES_BY_REASON[error?.details?.reason];

/**
 * A form for AdminFormScreen that calls sendRequest(firebase, values). A response with a temporary password becomes
 * `credentials`, which exist only in this state. Any other response closes the screen with successMessage.
 */
export function useAdminForm({ defaultValues, schema, sendRequest, successMessage }) {
  const { t } = useTranslation('admin');
  const { firebase } = useServices();
  const navigation = useNavigation();
  const showToast = useToast();
  const [credentials, setCredentials] = useState(null);

  const { control, form, isSubmitting, submit, submitError } = useValidatedForm({
    defaultValues,
    requiresConnection: true,
    schema,
    onSubmit: (values) =>
      sendRequest(firebase, values).then((response) => handleResponse(response, values), handleError),
  });

  const questionKey = getLeaveQuestionKey({ credentials, isDirty: form.formState.isDirty, isSubmitting });
  const disablePrompt = useLeavePrompt(questionKey && t(questionKey, { returnObjects: true }));

  function closeScreen() {
    disablePrompt();

    // The screen is gone already if the admin left it, or revoked their own access.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  function handleResponse(response, values) {
    if (response?.temporaryPassword) {
      const { displayName, email } = { ...defaultValues, ...values };

      setCredentials({ displayName, email, temporaryPassword: response.temporaryPassword });
    } else {
      showToast(successMessage);
      closeScreen();
    }
  }

  function handleError(error) {
    const fieldName = getRefusedFieldName(error);

    if (!fieldName || !schema.shape[fieldName]) {
      throw error;
    }

    form.setError(fieldName, { message: describeError(error) }, { shouldFocus: true });
  }

  return { closeScreen, control, credentials, isSubmitting, submit, submitError };
}

function getLeaveQuestionKey({ credentials, isDirty, isSubmitting }) {
  if (credentials) {
    return 'credentials.leave';
  }

  if (isSubmitting) {
    return 'form.leaveWhileSaving';
  }

  return isDirty ? 'common:discard' : null;
}
