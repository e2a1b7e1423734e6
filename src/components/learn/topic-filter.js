import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { makeStyles, MIN_TARGET_SIZE, RADII, SPACING } from '@/theme';

// Keeps part of the previous topic in view.
const SCROLL_MARGIN = 112;

/** A scrolling row of topics at the bottom of a header. `value` is one of `topics`, or null for all. */
export function TopicFilter({ topics, value, onChange }) {
  const { t } = useTranslation('learn');
  const styles = useStyles();
  const scrollRef = useRef(null);
  const scrollToTopic = ({ nativeEvent }) =>
    scrollRef.current?.scrollTo({ x: Math.max(0, nativeEvent.layout.x - SCROLL_MARGIN) });

  return (
    <ScrollView
      ref={scrollRef}
      contentContainerStyle={styles.row}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
    >
      {[null, ...topics].map((topic) => {
        const isSelected = topic === value;
        const label = topic ?? t('allTopics');

        return (
          <Touchable
            key={topic ?? ''}
            aria-label={label}
            aria-selected={isSelected}
            role="tab"
            style={[styles.topic, isSelected && styles.selected]}
            onLayout={(event) => isSelected && scrollToTopic(event)}
            onPress={() => onChange(topic)}
          >
            {isSelected ? <Icon color="header" name="check" size={20} /> : null}
            <Text color={isSelected ? 'header' : 'onHeader'} maxFontSizeMultiplier={1.5} variant="bodyStrong">
              {label}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { gap: SPACING.xs, paddingBottom: SPACING.md, paddingHorizontal: SPACING.md },
  selected: { backgroundColor: colors.onHeader },
  topic: {
    alignItems: 'center',
    backgroundColor: colors.headerInset,
    borderRadius: RADII.pill,
    flexDirection: 'row',
    gap: 6,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.md,
  },
}));
