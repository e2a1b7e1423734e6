import { useTranslation } from 'react-i18next';

import { Card, CardHeading } from '@/components/card';
import { Icon } from '@/components/icon';
import { Row } from '@/components/layout';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';

const ICONS_BY_CONTENT = {
  participants: 'account-group-outline',
  diaries: 'notebook-outline',
  exercises: 'play-circle-outline',
  readings: 'angle-acute',
  events: 'message-text-outline',
  dictionary: 'book-alphabet',
};

export function ExportContents() {
  const { t } = useTranslation('admin');

  return (
    <>
      <Card>
        <CardHeading title={t('export.contentsTitle')} />
        {Object.entries(ICONS_BY_CONTENT).map(([content, icon]) => (
          <Row key={content} align="flex-start" gap="sm">
            <Icon name={icon} />
            <Text>{t(`export.contents.${content}`)}</Text>
          </Row>
        ))}
      </Card>
      <Notice
        icon="shield-check-outline"
        message={t('export.privacyMessage')}
        title={t('export.privacyTitle')}
        tone="success"
      />
      <Notice icon="history" message={t('export.auditMessage')} tone="primary" />
    </>
  );
}
