import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { CardList } from '@/components/card-list';
import { LoadingPlaceholder } from '@/components/loading-placeholder';
import { InboxRow } from '@/components/messages/inbox-row';
import { NotificationPromptCard } from '@/components/notifications/notification-prompt-card';
import { Screen } from '@/components/screen';
import { TabHeader } from '@/components/screen-header';
import { SearchBox } from '@/components/search-box';
import { StatusPlaceholder } from '@/components/status-placeholder';
import { useSubscriptions } from '@/hooks/use-subscriptions';
import { useToday } from '@/hooks/use-today';
import { selectInbox } from '@/store/inbox';
import { selectHasLoadedPatients, selectHasLoadedSummaries } from '@/store/patients-slice';
import { selectUserId } from '@/store/session-slice';
import { createCaseloadSubscriptions } from '@/sync/subscriptions';
import { SPACING } from '@/theme';
import { containsSearchWords } from '@/utils/contains-search-words';

/** The Messages tab of a provider: one row for each assigned patient's thread. */
export function InboxScreen() {
  const { t } = useTranslation('messages');
  const today = useToday();
  const inbox = useSelector(selectInbox);
  const hasLoaded = useSelector((state) => selectHasLoadedPatients(state) && selectHasLoadedSummaries(state));
  const isSyncing = useSubscriptions(createCaseloadSubscriptions(useSelector(selectUserId)));
  const [searchText, setSearchText] = useState('');
  const rows = inbox.filter(({ patient }) => containsSearchWords([patient.displayName, patient.studyId], searchText));

  const header = (
    <TabHeader isSyncing={isSyncing} title={t('tabs.messages')}>
      <SearchBox
        label={t('patients:list.searchLabel')}
        style={styles.search}
        value={searchText}
        onChangeText={setSearchText}
      />
    </TabHeader>
  );

  return (
    <Screen header={header} isScrollable={!hasLoaded}>
      {hasLoaded ? (
        <CardList
          ListEmptyComponent={<EmptyInbox hasPatients={inbox.length > 0} />}
          ListHeaderComponent={<NotificationPromptCard style={styles.prompt} />}
          data={rows}
          renderRow={(row) => <InboxRow row={row} today={today} />}
        />
      ) : (
        <LoadingPlaceholder label={t('loading')} />
      )}
    </Screen>
  );
}

function EmptyInbox({ hasPatients }) {
  const { t } = useTranslation('messages');

  return hasPatients ? (
    <StatusPlaceholder
      icon="account-search-outline"
      message={t('patients:list.noMatchesMessage')}
      title={t('patients:list.noMatchesTitle')}
    />
  ) : (
    <StatusPlaceholder
      icon="message-text-outline"
      illustration="seated"
      message={t('inbox.emptyMessage')}
      title={t('inbox.emptyTitle')}
    />
  );
}

const styles = StyleSheet.create({
  prompt: { marginBottom: SPACING.sm },
  search: { marginBottom: SPACING.sm, marginHorizontal: SPACING.md },
});
