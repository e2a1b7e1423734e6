import { useCallback, useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { CountBadge } from '@/components/count-badge';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { makeStyles, MIN_TARGET_SIZE, SPACING } from '@/theme';
import { formatBadgeLabel } from '@/utils/format-badge-label';

/** Tabs at the bottom of a ScreenHeader. `tabs` is [{ value, label, badgeCount }]. */
export function SectionTabs({ tabs, value, onChange }) {
  const styles = useStyles();
  const scrollRef = useRef(null);
  const isInSecondHalf = tabs.findIndex((tab) => tab.value === value) >= tabs.length / 2;

  const revealSelectedTab = useCallback(() => {
    if (isInSecondHalf) {
      scrollRef.current.scrollToEnd({ animated: false });
    } else {
      scrollRef.current.scrollTo({ animated: false, x: 0 });
    }
  }, [isInSecondHalf]);

  useEffect(revealSelectedTab, [revealSelectedTab]);

  return (
    <ScrollView
      ref={scrollRef}
      contentContainerStyle={styles.tabs}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={revealSelectedTab}
    >
      {tabs.map((tab) => {
        const isSelected = tab.value === value;

        return (
          <Touchable
            key={tab.value}
            aria-label={formatBadgeLabel(tab.label, tab.badgeCount)}
            aria-selected={isSelected}
            role="tab"
            style={styles.tab}
            onPress={() => onChange(tab.value)}
          >
            <Text
              color={isSelected ? 'onHeader' : 'onHeaderSecondary'}
              maxFontSizeMultiplier={1.5}
              variant={isSelected ? 'bodyBold' : 'body'}
            >
              {tab.label}
            </Text>
            <CountBadge value={tab.badgeCount} />
            {isSelected ? <View style={styles.underline} /> : null}
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tab: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 6,
    justifyContent: 'center',
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    paddingHorizontal: 6,
  },
  tabs: { flexGrow: 1, justifyContent: 'space-between', paddingHorizontal: SPACING.sm },
  underline: {
    backgroundColor: colors.accentLight,
    borderTopLeftRadius: 4,
    borderTopRightRadius: 4,
    bottom: 0,
    height: 4,
    left: SPACING.xxs,
    position: 'absolute',
    right: SPACING.xxs,
  },
}));
