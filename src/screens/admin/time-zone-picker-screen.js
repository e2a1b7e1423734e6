import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CardList } from '@/components/card-list';
import { Icon } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { SearchBox } from '@/components/search-box';
import { StatusPlaceholder } from '@/components/status-placeholder';
import { useCurrentTime } from '@/hooks/use-current-time';
import { SPACING } from '@/theme';
import { formatTimeZone, formatZoneTime, searchTimeZones } from '@/utils/time-zones';

export function TimeZonePickerScreen({ navigation, route }) {
  const { t } = useTranslation('admin');
  const { formRouteName, selectedTimeZone } = route.params;
  const now = useCurrentTime();
  const [searchText, setSearchText] = useState('');
  const timeZones = searchTimeZones(searchText, selectedTimeZone);

  const renderTimeZone = (timeZone) => (
    <ListRow
      aria-checked={timeZone === selectedTimeZone}
      hasChevron={false}
      role="radio"
      subtitle={formatZoneTime(timeZone, now)}
      title={formatTimeZone(timeZone)}
      trailing={timeZone === selectedTimeZone ? <Icon name="check-circle" /> : null}
      onPress={() => navigation.popTo(formRouteName, { pickedTimeZone: timeZone }, { merge: true })}
    />
  );

  const header = (
    <ScreenHeader title={t('fields.timeZone')}>
      <SearchBox
        label={t('timeZones.searchLabel')}
        style={styles.search}
        value={searchText}
        onChangeText={setSearchText}
      />
    </ScreenHeader>
  );

  return (
    <Screen header={header} isScrollable={false}>
      <CardList
        ListEmptyComponent={
          <StatusPlaceholder
            icon="earth"
            message={t('timeZones.noMatchesMessage')}
            title={t('timeZones.noMatchesTitle')}
          />
        }
        data={timeZones}
        keyExtractor={(timeZone) => timeZone}
        renderRow={renderTimeZone}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginBottom: SPACING.md, marginHorizontal: SPACING.md },
});
