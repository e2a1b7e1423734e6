import { Icon } from '@/components/icon';
import { Column } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { makeStyles, RADII } from '@/theme';

/** A ListRow that toggles. The label is part of the target. */
export function Checkbox({ isChecked, label, onChange, ...props }) {
  const styles = useStyles();

  const box = (
    <Column align="center" justify="center" style={[styles.box, isChecked && styles.checked]}>
      {isChecked ? <Icon color="onPrimary" name="check-bold" size={18} /> : null}
    </Column>
  );

  return (
    <ListRow
      accessibilityHint={props.subtitle}
      aria-checked={isChecked}
      aria-label={label}
      hasChevron={false}
      leading={box}
      role="checkbox"
      title={label}
      onPress={() => onChange(!isChecked)}
      {...props}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  box: { borderColor: colors.controlBorder, borderRadius: RADII.checkbox, borderWidth: 2, height: 28, width: 28 },
  checked: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
