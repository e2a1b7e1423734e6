import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { makeStyles, RADII, SPACING } from '@/theme';

/** `changes` is [{ label, previousText, newText }]. A first value has a previousText of null. */
export function ChangeList({ changes }) {
  const { t } = useTranslation('admin');
  const styles = useStyles();

  if (changes.length === 0) {
    return null;
  }

  return (
    <Row align="flex-start" padding="sm" style={styles.list} wrap>
      {changes.map(({ label, newText, previousText }) => (
        <Column
          key={label}
          accessible
          aria-label={t(previousText ? 'audit.changedValue' : 'audit.firstValue', { label, newText, previousText })}
          style={previousText ? styles.changedValue : styles.firstValue}
        >
          <Text color="textSecondary" variant="metadata">
            {label}
          </Text>
          <Row style={styles.values} wrap>
            {previousText ? (
              <>
                <Text color="textSecondary" style={styles.text}>
                  {previousText}
                </Text>
                <Icon color="textSecondary" name="arrow-right" size={18} />
              </>
            ) : null}
            <Text style={styles.text} variant="bodyStrong">
              {newText}
            </Text>
          </Row>
        </Column>
      ))}
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  changedValue: { width: '100%' },
  firstValue: { maxWidth: '100%', minWidth: '42%' },
  list: { backgroundColor: colors.background, borderRadius: RADII.control, columnGap: SPACING.md, rowGap: SPACING.xs },
  text: { maxWidth: '100%' },
  values: { columnGap: SPACING.xs },
}));
