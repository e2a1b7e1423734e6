import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/layout';
import { Notice } from '@/components/notice';
import { TextLink } from '@/components/text-link';
import { useAnnouncement } from '@/hooks/use-announcement';
import { ROUTES } from '@/navigation/routes';

export function NewerPlanNotice({ patientId, plan, onAccept }) {
  const { t } = useTranslation('plan');
  const navigation = useNavigation();
  const message = t('refusals.versionConflict', { authorName: plan.createdByName, version: plan.version });

  useAnnouncement(message);

  return (
    <Notice icon="account-edit-outline" message={message} role="alert">
      <Row gap="xl" wrap>
        <TextLink
          title={t('editor.viewNewer')}
          onPress={() => navigation.navigate(ROUTES.planVersion, { patientId, version: plan.version })}
        />
        <TextLink title={t('editor.keepEdits')} onPress={onAccept} />
      </Row>
    </Notice>
  );
}
