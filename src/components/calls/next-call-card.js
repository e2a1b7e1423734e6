import { canJoin, getStatusAt } from '@bendwell/domain/consultations';
import { isReadOnly } from '@bendwell/domain/patients';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ConsultationRow } from '@/components/calls/consultation-row';
import { JoinButton } from '@/components/calls/join-button';
import { Card, ListCard } from '@/components/card';
import { IconTile } from '@/components/icon-tile';
import { ListRow } from '@/components/list-row';
import { useCurrentTime } from '@/hooks/use-current-time';
import { ROUTES } from '@/navigation/routes';
import {
  selectConsultationRequests,
  selectHasLoadedConsultations,
  selectOwnScheduledCalls,
} from '@/store/consultations-slice';
import { selectCanRecord } from '@/store/patients-slice';
import { formatPatientTime, formatProvider } from '@/utils/format-consultation';
import { formatDay, formatTime } from '@/utils/format-dates';
import { getLocalDate } from '@/utils/local-dates';

// A call that nobody has ended stays open after its endAt, and must not hide a later one whose Join has opened.
const findNextCall = (calls, now) =>
  calls.find((call) => canJoin(call, now) && now < call.endAt) ??
  calls.find((call) => getStatusAt(call, now) === 'scheduled');

export function NextCallCard({ patient }) {
  const { t } = useTranslation('calls');
  const navigation = useNavigation();
  const now = useCurrentTime();
  const hasLoaded = useSelector(selectHasLoadedConsultations);
  const call = findNextCall(useSelector(selectOwnScheduledCalls), now);

  const openCalls = () => navigation.navigate(ROUTES.calls);

  if (!call) {
    return hasLoaded && !isReadOnly(patient) ? <NoCallCard onPress={openCalls} /> : null;
  }

  const today = getLocalDate(now);
  const day = formatDay(getLocalDate(call.startAt), today);

  return (
    <Card>
      <ConsultationRow
        consultation={call}
        details={[formatProvider(patient, call.providerUserId), formatPatientTime(call.startAt, patient)]}
        overline={t('home.nextCall')}
        title={t('home.dayAtTime', { day, time: formatTime(call.startAt) })}
        today={today}
        onPress={openCalls}
      />
      {canJoin(call, now) ? <JoinButton call={call} /> : null}
    </Card>
  );
}

function NoCallCard({ onPress }) {
  const { t } = useTranslation('calls');
  const hasRequest = useSelector(selectConsultationRequests).length > 0;
  const invitation = useSelector(selectCanRecord) ? t('home.ask') : null;

  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon="video-outline" />}
        subtitle={hasRequest ? t('home.requestWaiting') : invitation}
        title={t('empty.title')}
        onPress={onPress}
      />
    </ListCard>
  );
}
