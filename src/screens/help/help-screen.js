import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useSelector } from 'react-redux';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { IconTile } from '@/components/icon-tile';
import { Column, Row } from '@/components/layout';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { Text } from '@/components/text';
import { selectStudySettings } from '@/store/study-slice';
import { TONES } from '@/theme';
import { useToast } from '@/toast/toast-provider';
import { preventLineBreaks } from '@/utils/prevent-line-breaks';

export function HelpScreen() {
  const { t } = useTranslation('help');
  const { careTeamPhone, emergencyPhone, replyHours } = useSelector(selectStudySettings) ?? {};

  return (
    <Screen header={<ScreenHeader title={t('title')} />}>
      <SymptomCard icon="ambulance" section="emergency" tone="danger">
        <PhoneButton phoneNumber={emergencyPhone} variant="emergency" />
      </SymptomCard>
      <SymptomCard icon="phone-outline" section="sameDay" tone="accent">
        <PhoneButton phoneNumber={careTeamPhone} variant="tonal" />
      </SymptomCard>
      <SymptomCard icon="check-circle-outline" section="expected" tone="success" />
      <Notice
        icon="message-text-outline"
        message={replyHours ? t('replyHours', { replyHours }) : null}
        title={t('messagesWarning')}
        tone="primary"
      />
    </Screen>
  );
}

function SymptomCard({ children, icon, section, tone }) {
  const { t } = useTranslation('help');

  return (
    <Card>
      <Row gap="sm">
        <IconTile icon={icon} tone={tone} />
        <Text role="heading" variant="title3">
          {t(`${section}.title`)}
        </Text>
      </Row>
      <Column gap="xxs">
        {t(`${section}.symptoms`, { returnObjects: true }).map((symptom) => (
          <Row key={symptom} align="flex-start" gap="xxs">
            <Icon color={TONES[tone].color} name="circle-medium" />
            <Text>{symptom}</Text>
          </Row>
        ))}
      </Column>
      {children}
    </Card>
  );
}

function PhoneButton({ phoneNumber, variant }) {
  const { t } = useTranslation('help');
  const showToast = useToast();

  if (!phoneNumber) {
    return null;
  }

  // In "+44 (0)20 …" the bracketed zero is not dialled.
  const dialledNumber = phoneNumber.replace(/^(\+\d+\s*)\(0\)/, '$1').replace(/[^\d+]/g, '');
  const openDialler = () =>
    Linking.openURL(`tel:${dialledNumber}`).catch(() => showToast(t('cannotDial', { phoneNumber }), 'alert-circle'));

  return (
    <Button
      icon="phone"
      title={t('call', { phoneNumber: preventLineBreaks(phoneNumber) })}
      variant={variant}
      onPress={openDialler}
    />
  );
}
