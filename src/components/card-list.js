import { StyleSheet } from 'react-native';

import { CardSegment } from '@/components/card-segment';
import { ScreenList } from '@/components/screen';
import { SearchBox } from '@/components/search-box';
import { SPACING } from '@/theme';

/** A ScreenList whose rows, from renderRow(item), form one card. searchProps, if any, put a SearchBox above it. */
export function CardList({ data, renderRow, searchProps, ...props }) {
  const renderItem = ({ index, item }) => (
    <CardSegment isFirst={index === 0} isLast={index === data.length - 1}>
      {renderRow(item)}
    </CardSegment>
  );

  return (
    <ScreenList
      ListHeaderComponent={searchProps ? <SearchBox style={styles.search} {...searchProps} /> : null}
      data={data}
      gap="none"
      renderItem={renderItem}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  search: { marginBottom: SPACING.sm },
});
