import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { captureFault } from '@/errors/capture-fault';
import { useDiscardPrompt } from '@/forms/use-discard-prompt';
import { useValidatedForm } from '@/forms/use-validated-form';
import { createPendingFiles } from '@/media/pending-files';
import { useServices } from '@/services/services-context';
import { useToast } from '@/toast/toast-provider';
import { createId } from '@/utils/create-id';

/**
 * The form of an exercise or a resource. Submitting uploads the picked files, then saves and closes the editor.
 * itemType is { scope, idName, fileFields, schema, emptyValues, saveItem }. storedItem is null for a new item.
 */
export function useLibraryForm(itemType, storedItem) {
  const { emptyValues, fileFields, idName, saveItem, schema, scope } = itemType;
  const { t } = useTranslation('library');
  const navigation = useNavigation();
  const services = useServices();
  const showToast = useToast();
  const [id] = useState(() => storedItem?.id ?? createId());
  const [pendingFiles] = useState(() => createPendingFiles(services.mediaStore, { scope, [idName]: id }));
  const [baseUpdatedAt, setBaseUpdatedAt] = useState(storedItem?.updatedAt ?? null);
  const [upload, setUpload] = useState(null);
  const texts = t(`${scope}.${storedItem ? 'edit' : 'create'}`, { returnObjects: true });

  const validatedForm = useValidatedForm({
    defaultValues: storedItem ?? emptyValues,
    requiresConnection: true,
    schema,
    onSubmit: submitValues,
  });

  const disableDiscardPrompt = useDiscardPrompt(validatedForm.form.formState.isDirty, pendingFiles.cancelUpload);

  useEffect(
    () => () => {
      pendingFiles.cancelUpload();
      pendingFiles.removeUnusedFiles().catch((error) => captureFault(services, error, 'media'));
    },
    [pendingFiles, services],
  );

  async function submitValues(values) {
    const fileKeys = fileFields.map((fieldName) => values[fieldName]);

    try {
      await pendingFiles.uploadFiles(fileKeys, setUpload);
      setUpload(null);
      await pendingFiles.trackSave(fileKeys, saveItem(services.firebase, { ...values, baseUpdatedAt, id }));
    } catch (error) {
      // Once the admin has been told of a colleague's edit, the next save replaces it.
      if (error.details?.reason === 'library.editConflict') {
        setBaseUpdatedAt(error.details.updatedAt);
      }

      throw error;
    }

    disableDiscardPrompt();
    showToast(texts.saved);

    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return { ...validatedForm, pendingFiles, texts, upload };
}
