import { countDaysBetween, getDateInTimeZone } from '@bendwell/domain/time';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { CallsTab } from '@/components/calls/calls-tab';
import { MessageThread } from '@/components/messages/message-thread';
import { AssignedPatientGuard } from '@/components/patients/assigned-patient-guard';
import { DiaryTab } from '@/components/patients/diary-tab';
import { PlanTab } from '@/components/plan/plan-tab';
import { RomTab } from '@/components/rom/rom-tab';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { SectionTabs } from '@/components/section-tabs';
import { useQuarterHourTime } from '@/hooks/use-quarter-hour-time';
import { useSubscriptions } from '@/hooks/use-subscriptions';
import { selectUnreadCount } from '@/store/unread-messages';
import { createThreadSubscriptions } from '@/sync/messages-subscriptions';
import { createReadingsSubscription } from '@/sync/rom-subscriptions';
import { createDiarySubscriptions, createPlansSubscription } from '@/sync/subscriptions';

export function PatientDetailScreen({ navigation, route }) {
  const { patientId, tab } = route.params;

  return (
    <AssignedPatientGuard patientId={patientId}>
      {(patient) => (
        <PatientDetail
          key={patientId}
          patient={patient}
          selectedTab={tab}
          onSelectTab={(nextTab) => navigation.setParams({ tab: nextTab })}
        />
      )}
    </AssignedPatientGuard>
  );
}

function PatientDetail({ patient, selectedTab, onSelectTab }) {
  const { t } = useTranslation('patients');
  const today = getDateInTimeZone(useQuarterHourTime(), patient.timeZone);
  const surgeryDayCount = countDaysBetween(patient.surgeryDate, today);
  const surgeryDay = t(surgeryDayCount < 0 ? 'detail.beforeSurgery' : 'detail.afterSurgery', {
    count: Math.abs(surgeryDayCount),
  });

  const unreadCount = useSelector((state) => selectUnreadCount(state, patient.id));
  const isSyncing = useSubscriptions([
    createPlansSubscription(patient.id),
    ...createDiarySubscriptions(patient.id),
    createReadingsSubscription(patient.id),
    ...(selectedTab === 'messages' ? createThreadSubscriptions(patient.id) : []),
  ]);

  const tabs = [
    { value: 'plan', label: t('detail.tabs.plan'), Content: PlanTab },
    { value: 'diary', label: t('detail.tabs.diary'), Content: DiaryTab },
    { value: 'rom', label: t('detail.tabs.rom'), Content: RomTab },
    { value: 'messages', label: t('tabs.messages'), badgeCount: unreadCount, Content: MessageThread },
    { value: 'calls', label: t('tabs.calls'), Content: CallsTab },
  ];
  const { Content } = tabs.find((tab) => tab.value === selectedTab);

  const header = (
    <ScreenHeader
      isSyncing={isSyncing}
      subtitle={[patient.studyId, t(`knees.${patient.knee}`), surgeryDay].join(' · ')}
      title={patient.displayName}
    >
      <SectionTabs tabs={tabs} value={selectedTab} onChange={onSelectTab} />
    </ScreenHeader>
  );

  return (
    <Screen header={header} isScrollable={false}>
      <Content patient={patient} today={today} />
    </Screen>
  );
}
