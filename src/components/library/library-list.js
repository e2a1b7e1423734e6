import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardSegment } from '@/components/card-segment';
import { LoadingPlaceholder } from '@/components/loading-placeholder';
import { ScreenList } from '@/components/screen';
import { SearchBox } from '@/components/search-box';
import { SectionHeading } from '@/components/section-heading';
import { StatusPlaceholder } from '@/components/status-placeholder';
import { SPACING } from '@/theme';
import { containsSearchWords } from '@/utils/contains-search-words';

const buildRows = (headingKey, items) =>
  items.map((item, index) => ({ id: item.id, groupSize: items.length, headingKey, index, item }));

/** A searchable list, with the active items above the others. `section` is "exercises" or "resources". */
export function LibraryList({ getSearchTexts, hasLoaded, isActive, items, renderRow, section }) {
  const { t } = useTranslation('library');
  const [searchText, setSearchText] = useState('');
  const matchingItems = items.filter((item) => containsSearchWords(getSearchTexts(item), searchText));
  const inactiveItems = matchingItems.filter((item) => !isActive(item));
  const rows = [
    ...buildRows('activeHeading', matchingItems.filter(isActive)),
    ...buildRows('inactiveHeading', inactiveItems),
  ];

  const renderItem = ({ item: { groupSize, headingKey, index, item } }) => (
    <>
      {index === 0 ? (
        <View style={styles.heading}>
          <SectionHeading detail={t(`${section}.count`, { count: groupSize })} title={t(`${section}.${headingKey}`)} />
        </View>
      ) : null}
      <CardSegment isFirst={index === 0} isLast={index === groupSize - 1}>
        {renderRow(item)}
      </CardSegment>
    </>
  );

  const searchBox = <SearchBox label={t(`${section}.search`)} value={searchText} onChangeText={setSearchText} />;

  return (
    <ScreenList
      ListEmptyComponent={<ListPlaceholder hasItems={items.length > 0} hasLoaded={hasLoaded} section={section} />}
      ListHeaderComponent={items.length > 0 ? searchBox : null}
      data={rows}
      gap="none"
      renderItem={renderItem}
    />
  );
}

function ListPlaceholder({ hasItems, hasLoaded, section }) {
  const { t } = useTranslation('library');

  if (!hasLoaded) {
    return <LoadingPlaceholder label={t('loading')} />;
  }

  return hasItems ? (
    <StatusPlaceholder icon="magnify" message={t('noMatches.message')} title={t('noMatches.title')} />
  ) : (
    <StatusPlaceholder icon="bookshelf" message={t(`${section}.emptyMessage`)} title={t(`${section}.emptyTitle`)} />
  );
}

const styles = StyleSheet.create({
  heading: { marginVertical: SPACING.sm },
});
