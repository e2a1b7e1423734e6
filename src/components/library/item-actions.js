import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { setExerciseArchived, setResourcePublished } from '@/api/library-api';
import { Button } from '@/components/button';
import { Column, Row } from '@/components/layout';
import { ErrorNotice } from '@/components/notice';
import { useConfirmation } from '@/confirm/confirm-provider';
import { useAsyncAction } from '@/hooks/use-async-action';
import { ROUTES } from '@/navigation/routes';
import { useServices } from '@/services/services-context';
import { useToast } from '@/toast/toast-provider';

const ICONS_BY_CHANGE = {
  archive: 'archive-outline',
  publish: 'eye-outline',
  restore: 'archive-arrow-up-outline',
  unpublish: 'eye-off-outline',
};

export function ExerciseActions({ exercise: { id, isArchived } }) {
  const navigation = useNavigation();
  const { firebase } = useServices();

  return (
    <ItemActions
      statusChange={isArchived ? 'restore' : 'archive'}
      onEdit={() => navigation.navigate(ROUTES.exerciseEditor, { exerciseId: id })}
      onStatusChange={() => setExerciseArchived(firebase, { id, isArchived: !isArchived })}
    />
  );
}

export function ResourceActions({ resource: { id, isPublished } }) {
  const navigation = useNavigation();
  const { firebase } = useServices();

  return (
    <ItemActions
      statusChange={isPublished ? 'unpublish' : 'publish'}
      onEdit={() => navigation.navigate(ROUTES.resourceEditor, { resourceId: id })}
      onStatusChange={() => setResourcePublished(firebase, { id, isPublished: !isPublished })}
    />
  );
}

function ItemActions({ statusChange, onEdit, onStatusChange }) {
  const { t } = useTranslation('library');
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const icon = ICONS_BY_CHANGE[statusChange];
  const { confirmLabel, done, label, message, title } = t(`statusChanges.${statusChange}`, { returnObjects: true });

  async function changeStatus() {
    await onStatusChange();
    showToast(done);
  }

  const { error, isBusy, run } = useAsyncAction(changeStatus, { requiresConnection: true });

  async function confirmStatusChange() {
    if (await requestConfirmation({ confirmLabel, icon, message, title })) {
      await run();
    }
  }

  return (
    <Column gap="xs">
      <ErrorNotice error={error} />
      <Row gap="xs" wrap>
        <Button
          icon={icon}
          isBusy={isBusy}
          style={styles.button}
          title={label}
          variant="outline"
          onPress={confirmStatusChange}
        />
        <Button disabled={isBusy} icon="pencil-outline" style={styles.button} title={t('edit')} onPress={onEdit} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: '45%' },
});
