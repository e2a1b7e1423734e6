import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Avatar } from '@/components/avatar';
import { Card } from '@/components/card';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { selectOwnPatient } from '@/store/patients-slice';
import { formatDate } from '@/utils/format-dates';

export function ProfileCard({ user }) {
  const { t } = useTranslation('settings');
  const patient = useSelector(selectOwnPatient);
  const isNarrow = useIsNarrow();

  return (
    <Card accessible>
      <Row gap="md" wrap>
        <Avatar name={user.displayName} size={60} tone="solid" />
        <Column basis={isNarrow ? '100%' : '60%'}>
          <Text variant="title2">{user.displayName}</Text>
          {getDetailLines(t, user, patient).map((line) => (
            <Text key={line} color="textSecondary" variant="detail">
              {line}
            </Text>
          ))}
        </Column>
      </Row>
    </Card>
  );
}

function getDetailLines(t, user, patient) {
  switch (user.role) {
    case 'patient':
      return [
        t('studyId', { studyId: patient.studyId, knee: t(`knees.${patient.knee}`) }),
        t('surgeryDate', { date: formatDate(patient.surgeryDate, 'dayMonthYear') }),
      ];
    case 'family':
      return [t('supporting', { name: patient.displayName }), user.email];
    default:
      return [user.isAdmin ? t('adminJobTitle', { jobTitle: user.jobTitle }) : user.jobTitle, user.email];
  }
}
