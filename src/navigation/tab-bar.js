import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';

import { CountBadge } from '@/components/count-badge';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { makeStyles, RADII, SPACING } from '@/theme';
import { formatBadgeLabel } from '@/utils/format-badge-label';

export function TabBar({ descriptors, insets, navigation, state }) {
  const styles = useStyles();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);

  return (
    <Row
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom - SPACING.xxs, SPACING.xxs) }]}
      onLayout={(event) => reportHeight(event.nativeEvent.layout.height)}
    >
      {state.routes.map((route, index) => {
        const { badgeCount, icon, title } = descriptors[route.key].options;
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textSecondary';

        return (
          <Touchable
            key={route.key}
            aria-label={formatBadgeLabel(title, badgeCount)}
            aria-selected={isSelected}
            role="tab"
            style={styles.tab}
            onPress={() => navigation.navigate(route.name)}
          >
            <Column align="center" justify="center" style={[styles.pill, isSelected && styles.selectedPill]}>
              <Icon color={color} name={isSelected ? icon : `${icon}-outline`} size={26} />
              <CountBadge style={styles.badge} value={badgeCount} />
            </Column>
            <Text color={color} maxFontSizeMultiplier={1} numberOfLines={1} variant={isSelected ? 'badge' : 'caption'}>
              {title}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  badge: { left: 38, position: 'absolute', top: -5 },
  bar: { backgroundColor: colors.surface, borderTopColor: colors.divider, borderTopWidth: 1 },
  pill: { backgroundColor: colors.surface, borderRadius: RADII.button, height: 32, width: 58 },
  selectedPill: { backgroundColor: colors.primaryTint },
  tab: { alignItems: 'center', flex: 1, gap: 2, paddingBottom: SPACING.xxs, paddingTop: SPACING.xs },
}));
