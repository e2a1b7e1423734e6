import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { makeStyles, MIN_TARGET_SIZE, RADII, SPACING } from '@/theme';

const SELECTED_ICONS = { list: 'check-circle', row: 'check-circle', score: 'check' };
const ICON_SIZES = { list: 24, row: 20, score: 16 };

/** One answer out of `options`: [{ value, label, detail, spokenLabel }]. `layout` is "row", "list" or "score". */
export function ChoiceGroup({ label, layout = 'row', options, value, onChange }) {
  const styles = useStyles();
  const Container = layout === 'list' ? Column : Row;

  return (
    <Container align="stretch" aria-label={label} gap="xs" role="radiogroup" style={styles[`${layout}Group`]}>
      {options.map((option) => (
        <Choice
          key={option.value}
          isSelected={option.value === value}
          layout={layout}
          option={option}
          styles={styles}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Container>
  );
}

function Choice({ isSelected, layout, option, styles, onPress }) {
  return (
    <Touchable
      aria-checked={isSelected}
      aria-label={option.spokenLabel ?? [option.label, option.detail].filter(Boolean).join(', ')}
      role="radio"
      style={[styles.choice, styles[layout], isSelected && styles.selected]}
      onPress={onPress}
    >
      {isSelected ? <Icon name={SELECTED_ICONS[layout]} size={ICON_SIZES[layout]} /> : null}
      {!isSelected && layout === 'list' ? <Icon color="textSecondary" name="circle-outline" /> : null}
      <Row justify="space-between" style={layout === 'list' ? styles.listLabel : styles.label} wrap>
        <Text color={isSelected ? 'primary' : 'text'} variant={isSelected ? 'bodyBold' : 'bodyStrong'}>
          {option.label}
        </Text>
        {option.detail ? <Text color={isSelected ? 'primary' : 'textSecondary'}>{option.detail}</Text> : null}
      </Row>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  choice: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.controlBorder,
    borderRadius: RADII.control,
    borderWidth: 1.5,
    flexDirection: 'row',
    justifyContent: 'center',
    minHeight: 52,
    paddingVertical: SPACING.xs,
  },
  label: { flexShrink: 1 },
  list: { gap: 10, paddingHorizontal: 14 },
  listLabel: { columnGap: SPACING.xs, flex: 1 },
  row: { flexGrow: 1, gap: 6, maxWidth: '100%', minWidth: '30%', paddingHorizontal: SPACING.xs },
  rowGroup: { flexWrap: 'wrap' },
  score: { flex: 1, minHeight: MIN_TARGET_SIZE },
  scoreGroup: { gap: SPACING.xxs },
  selected: { backgroundColor: colors.primaryTint, borderColor: colors.primary, borderWidth: 2 },
}));
