import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { StatusBarBackdrop } from '@/components/hero';
import { Column } from '@/components/layout';
import { OfflineBanner } from '@/components/offline-banner';
import { Screen, ScreenScrollView } from '@/components/screen';
import { RADII } from '@/theme';

const BACKDROP_OFFSET = 8;
const COLLAPSE_OFFSET = 72;

/** A screen that starts with a Hero. collapsedHeader, if any, covers the top once the hero's title has scrolled away. */
export function HeroScreen({ children, collapsedHeader, footer, hero }) {
  const [hasScrolled, setHasScrolled] = useState(false);
  const [isCollapsed, setIsCollapsed] = useState(false);

  function handleScroll({ nativeEvent }) {
    setHasScrolled(nativeEvent.contentOffset.y > BACKDROP_OFFSET);
    setIsCollapsed(nativeEvent.contentOffset.y > COLLAPSE_OFFSET);
  }

  return (
    <Screen footer={footer} isScrollable={false}>
      <ScreenScrollView bounces={false} gap="none" padding="none" onScroll={handleScroll}>
        {hero}
        <Column gap="sm" padding="md">
          <OfflineBanner style={styles.banner} />
          {children}
        </Column>
      </ScreenScrollView>
      {hasScrolled ? <StatusBarBackdrop /> : null}
      {isCollapsed ? <View style={styles.collapsedHeader}>{collapsedHeader}</View> : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: RADII.button },
  collapsedHeader: { left: 0, position: 'absolute', right: 0, top: 0 },
});
