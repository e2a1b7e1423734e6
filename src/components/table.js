import { StyleSheet } from 'react-native';

import { CardSegment } from '@/components/card-segment';
import { Row } from '@/components/layout';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { MIN_TARGET_SIZE, SPACING } from '@/theme';

// `columns` is [{ title, flex }]. On a narrow screen there is no heading row: cells wrap, each under its own title.

export function TableHeader({ columns }) {
  if (useIsNarrow()) {
    return <CardSegment hasDivider={false} isFirst style={styles.narrowHeader} />;
  }

  return (
    <CardSegment isFirst>
      <Row aria-hidden style={styles.row}>
        {columns.map(({ flex, title }, index) => (
          <Text
            key={title}
            align={index === columns.length - 1 ? 'right' : 'left'}
            color="textSecondary"
            flex={flex}
            variant="caption"
          >
            {title}
          </Text>
        ))}
      </Row>
    </CardSegment>
  );
}

/** `cells` has an element for each column, and `label` is the row as a spoken sentence. */
export function TableRow({ cells, columns, isLast, label, onPress }) {
  const isNarrow = useIsNarrow();
  const Container = onPress ? Touchable : Row;

  return (
    <CardSegment isLast={isLast}>
      <Container
        accessible
        aria-label={label}
        style={[styles.row, isNarrow && styles.narrowRow]}
        {...(onPress && { onPress })}
      >
        {columns.map(({ flex, title }, index) =>
          isNarrow ? (
            <Row key={title} gap="xxs" style={index === 0 ? styles.narrowFirstCell : styles.narrowCell} wrap>
              {index > 0 ? (
                <Text color="textSecondary" variant="detail">
                  {title}
                </Text>
              ) : null}
              {cells[index]}
            </Row>
          ) : (
            <Row key={title} flex={flex} justify={index === columns.length - 1 ? 'flex-end' : 'flex-start'}>
              {cells[index]}
            </Row>
          ),
        )}
      </Container>
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  narrowCell: { maxWidth: '100%', minWidth: '45%' },
  narrowFirstCell: { width: '100%' },
  narrowHeader: { height: SPACING.lg, marginBottom: -SPACING.xxs },
  narrowRow: { columnGap: SPACING.sm, flexWrap: 'wrap' },
  row: { alignItems: 'center', flexDirection: 'row', minHeight: MIN_TARGET_SIZE, paddingVertical: SPACING.xs },
});
