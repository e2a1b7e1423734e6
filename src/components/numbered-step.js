import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { makeStyles, RADII } from '@/theme';

export function NumberedStep({ children, number }) {
  const styles = useStyles();

  return (
    <Row align="flex-start" gap="sm">
      <Column align="center" justify="center" style={styles.marker}>
        <Text color="primary" maxFontSizeMultiplier={1.4} variant="chip">
          {number}
        </Text>
      </Column>
      <Column flex={1} style={styles.content}>
        {children}
      </Column>
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  content: { paddingTop: 2 },
  marker: { backgroundColor: colors.primaryTint, borderRadius: RADII.pill, minHeight: 28, minWidth: 28 },
}));
