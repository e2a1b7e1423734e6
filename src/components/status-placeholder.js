import { View } from 'react-native';

import { Figure } from '@/components/figure';
import { Icon } from '@/components/icon';
import { Column } from '@/components/layout';
import { Text } from '@/components/text';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { makeStyles, RADII, SPACING } from '@/theme';

const ILLUSTRATIONS = {
  notebook: require('@/assets/figures/notebook-round.svg'),
  seated: require('@/assets/figures/seated-round.svg'),
};

/** An empty, blocked or failed state. With `illustration`, `icon` is its badge. `children` are its buttons. */
export function StatusPlaceholder({ children, icon, illustration, message, title }) {
  const styles = useStyles();
  const illustrationSize = useIsNarrow() ? 160 : 232;

  return (
    <Column align="center" gap="sm" justify="center" style={styles.placeholder}>
      {illustration ? (
        <View style={styles.picture}>
          <Figure
            source={ILLUSTRATIONS[illustration]}
            style={{ borderRadius: RADII.pill, height: illustrationSize, width: illustrationSize }}
          />
          <Column align="center" justify="center" style={styles.badge}>
            <Icon color="onAccentLight" name={icon} size={28} />
          </Column>
        </View>
      ) : (
        <Column align="center" justify="center" style={[styles.picture, styles.iconCircle]}>
          <Icon name={icon} size={56} />
        </Column>
      )}
      <Text align="center" role="heading" variant={illustration ? 'title1' : 'title2'}>
        {title}
      </Text>
      <Text align="center" color="textSecondary">
        {message}
      </Text>
      {children ? (
        <Column gap="xxs" style={styles.actions}>
          {children}
        </Column>
      ) : null}
    </Column>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  actions: { alignSelf: 'stretch', marginTop: SPACING.xs },
  badge: {
    backgroundColor: colors.accentLight,
    borderColor: colors.background,
    borderRadius: RADII.pill,
    borderWidth: 4,
    height: 64,
    position: 'absolute',
    right: -2,
    top: '5%',
    width: 64,
  },
  iconCircle: { backgroundColor: colors.primaryTint, borderRadius: RADII.pill, height: 120, width: 120 },
  picture: { marginBottom: SPACING.sm },
  placeholder: { flexGrow: 1, paddingHorizontal: SPACING.sm, paddingVertical: SPACING.md },
}));
