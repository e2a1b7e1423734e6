import { canJoin, canRoleTransition } from '@bendwell/domain/consultations';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Avatar } from '@/components/avatar';
import { Button } from '@/components/button';
import { CancelButton } from '@/components/calls/cancel-button';
import { ConsultationNote } from '@/components/calls/consultation-note';
import { ConsultationRow } from '@/components/calls/consultation-row';
import { describeConsultation } from '@/components/calls/describe-consultation';
import { JoinButton } from '@/components/calls/join-button';
import { Card, CardHeading, ListCard } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { NumberedStep } from '@/components/numbered-step';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { SectionHeading } from '@/components/section-heading';
import { StatusPlaceholder } from '@/components/status-placeholder';
import { Text } from '@/components/text';
import { useOpenConsultation } from '@/hooks/use-open-consultation';
import { selectUser } from '@/store/session-slice';
import { describeRole } from '@/utils/describe-members';
import { getMember } from '@/utils/format-consultation';
import { getLocalDate } from '@/utils/local-dates';

const TIP_NAMES = ['light', 'clothes', 'phone'];

export function ConsultationScreen({ navigation, route }) {
  const { t } = useTranslation('calls');
  const openConsultation = useOpenConsultation(route.params.consultationId);
  const { role } = useSelector(selectUser);
  const canCancel = openConsultation !== null && canRoleTransition(role, 'cancel');

  const header = (
    <ScreenHeader
      subtitle={role === 'provider' ? openConsultation?.patient.displayName : null}
      title={t('detail.title', { context: openConsultation?.consultation.status })}
    />
  );

  return (
    <Screen footer={canCancel ? <CancelButton consultation={openConsultation.consultation} /> : null} header={header}>
      {openConsultation ? (
        <ConsultationDetail {...openConsultation} isPatient={role === 'patient'} />
      ) : (
        <StatusPlaceholder
          icon="calendar-remove-outline"
          message={t('detail.closedMessage')}
          title={t('detail.closedTitle')}
        >
          <Button title={t('detail.back')} onPress={navigation.goBack} />
        </StatusPlaceholder>
      )}
    </Screen>
  );
}

function ConsultationDetail({ consultation, isPatient, now, patient }) {
  const { t } = useTranslation('calls');
  const isScheduled = consultation.status === 'scheduled';
  const { chip, details, title } = describeConsultation({ consultation, now, patient });

  return (
    <>
      <Card>
        <ConsultationRow
          chip={chip}
          consultation={consultation}
          details={isScheduled ? details : []}
          title={title}
          today={getLocalDate(now)}
        />
        {isScheduled ? <JoinButton call={consultation} disabled={!canJoin(consultation, now)} /> : null}
        <ConsultationNote consultation={consultation} now={now} patient={patient} />
      </Card>
      {consultation.reason ? (
        <Card gap="xs">
          <CardHeading title={t('detail.reason')} />
          <Text>{consultation.reason}</Text>
        </Card>
      ) : null}
      {isScheduled && isPatient ? <PreparationTips /> : null}
      {isScheduled ? <Attendees call={consultation} patient={patient} /> : null}
    </>
  );
}

function PreparationTips() {
  const { t } = useTranslation('calls');

  return (
    <Card>
      <CardHeading title={t('detail.tipsTitle')} />
      {TIP_NAMES.map((name, index) => (
        <NumberedStep key={name} number={index + 1}>
          <Text>{t(`detail.tips.${name}`)}</Text>
        </NumberedStep>
      ))}
    </Card>
  );
}

function Attendees({ call, patient }) {
  const { t } = useTranslation('calls');

  return (
    <>
      <SectionHeading title={t('detail.invited')} />
      <ListCard>
        {[call.providerUserId, patient.userId, ...patient.familyUserIds].map((userId) => {
          const member = getMember(patient, userId);

          return (
            <ListRow
              key={userId}
              accessible
              leading={<Avatar name={member.displayName} />}
              subtitle={describeRole(member)}
              title={member.displayName}
            />
          );
        })}
      </ListCard>
    </>
  );
}
