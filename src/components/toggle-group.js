import { Icon } from '@/components/icon';
import { Row } from '@/components/layout';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { makeStyles, MIN_TARGET_SIZE, RADII, SPACING, useColors } from '@/theme';

const PALETTES = {
  header: { track: 'headerInset', color: 'onHeader', selectedBackground: 'onHeader', selectedColor: 'header' },
  surface: { track: 'surfaceMuted', color: 'textSecondary', selectedBackground: 'surface', selectedColor: 'primary' },
};

/** Switches between views. `options` is [{ value, label, icon }], and `palette` names what it sits on. */
export function ToggleGroup({ options, palette = 'surface', value, onChange }) {
  const styles = useStyles();
  const colors = useColors();
  const { color, selectedBackground, selectedColor, track } = PALETTES[palette];
  const columnCount = useIsNarrow() && options.length > 3 ? 2 : options.length;

  return (
    <Row
      align="stretch"
      role="tablist"
      style={[styles.track, styles[palette], { backgroundColor: colors[track] }]}
      wrap
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const labelColor = isSelected ? selectedColor : color;

        return (
          <Touchable
            key={option.value}
            aria-label={option.label}
            aria-selected={isSelected}
            role="tab"
            style={[styles.target, { minWidth: `${Math.floor(84 / columnCount)}%` }]}
            onPress={() => onChange(option.value)}
          >
            <Row
              gap="xxs"
              justify="center"
              style={[styles.segment, isSelected && { backgroundColor: colors[selectedBackground] }]}
            >
              {option.icon ? <Icon color={labelColor} name={option.icon} size={20} /> : null}
              <Text
                color={labelColor}
                maxFontSizeMultiplier={palette === 'header' ? 1.3 : undefined}
                variant={options.length > 3 ? 'chip' : 'bodyStrong'}
              >
                {option.label}
              </Text>
            </Row>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = makeStyles(() => ({
  header: { marginBottom: SPACING.md, marginHorizontal: SPACING.md },
  segment: { borderRadius: 12, flexGrow: 1, paddingHorizontal: 2 },
  target: { flexGrow: 1, minHeight: MIN_TARGET_SIZE, padding: SPACING.xxs },
  track: { borderRadius: RADII.button },
}));
