import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { IconButton } from '@/components/icon-button';
import { LoadingPlaceholder } from '@/components/loading-placeholder';
import { PatientSummaryCard } from '@/components/patients/patient-summary-card';
import { Screen, ScreenList } from '@/components/screen';
import { TabHeader } from '@/components/screen-header';
import { SearchBox } from '@/components/search-box';
import { StatusPlaceholder } from '@/components/status-placeholder';
import { ToggleGroup } from '@/components/toggle-group';
import { useQuarterHourTime } from '@/hooks/use-quarter-hour-time';
import { useSubscriptions } from '@/hooks/use-subscriptions';
import { selectCaseload } from '@/store/caseload';
import { selectHasLoadedPatients, selectHasLoadedSummaries } from '@/store/patients-slice';
import { selectUserId } from '@/store/session-slice';
import { createCaseloadSubscriptions } from '@/sync/subscriptions';
import { SPACING } from '@/theme';
import { containsSearchWords } from '@/utils/contains-search-words';

export function PatientListScreen() {
  const { t } = useTranslation('patients');
  const now = useQuarterHourTime();
  const caseload = useSelector(selectCaseload);
  const hasLoaded = useSelector((state) => selectHasLoadedPatients(state) && selectHasLoadedSummaries(state));
  const isSyncing = useSubscriptions(createCaseloadSubscriptions(useSelector(selectUserId)));
  const [filter, setFilter] = useState('all');
  // Null while the search box is closed.
  const [searchText, setSearchText] = useState(null);
  const isSearchOpen = searchText !== null;
  const matchingRows = searchText
    ? caseload.filter(({ patient }) => containsSearchWords([patient.displayName, patient.studyId], searchText))
    : caseload;
  const rowsByFilter = { all: matchingRows, flagged: matchingRows.filter((row) => row.isFlagged) };

  const formatFilterLabel = (name) =>
    hasLoaded ? `${t(`list.${name}`)} (${rowsByFilter[name].length})` : t(`list.${name}`);

  const header = (
    <TabHeader
      actions={
        <IconButton
          icon={isSearchOpen ? 'close' : 'magnify'}
          label={t(isSearchOpen ? 'list.closeSearch' : 'list.openSearch')}
          tone="header"
          onPress={() => setSearchText(isSearchOpen ? null : '')}
        />
      }
      isSyncing={isSyncing}
      title={t('tabs.patients')}
    >
      {isSearchOpen ? (
        <SearchBox
          autoFocus
          label={t('list.searchLabel')}
          style={styles.search}
          value={searchText}
          onChangeText={setSearchText}
        />
      ) : null}
      <ToggleGroup
        options={[
          { value: 'flagged', icon: 'flag', label: formatFilterLabel('flagged') },
          { value: 'all', label: formatFilterLabel('all') },
        ]}
        palette="header"
        value={filter}
        onChange={setFilter}
      />
    </TabHeader>
  );

  return (
    <Screen header={header} isScrollable={!hasLoaded}>
      {hasLoaded ? (
        <ScreenList
          ListEmptyComponent={<EmptyList hasMatches={matchingRows.length > 0} hasPatients={caseload.length > 0} />}
          data={rowsByFilter[filter]}
          initialNumToRender={6}
          renderItem={({ item }) => <PatientSummaryCard now={now} row={item} />}
        />
      ) : (
        <LoadingPlaceholder label={t('list.loading')} />
      )}
    </Screen>
  );
}

function EmptyList({ hasMatches, hasPatients }) {
  const { t } = useTranslation('patients');

  if (!hasPatients) {
    return (
      <StatusPlaceholder
        icon="account-plus-outline"
        illustration="seated"
        message={t('list.noPatientsMessage')}
        title={t('list.noPatientsTitle')}
      />
    );
  }

  if (!hasMatches) {
    return (
      <StatusPlaceholder
        icon="account-search-outline"
        message={t('list.noMatchesMessage')}
        title={t('list.noMatchesTitle')}
      />
    );
  }

  return <StatusPlaceholder icon="flag-checkered" message={t('list.noFlagsMessage')} title={t('list.noFlagsTitle')} />;
}

const styles = StyleSheet.create({
  search: { marginBottom: SPACING.sm, marginHorizontal: SPACING.md },
});
