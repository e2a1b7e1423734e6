import { createContext, useContext, useState } from 'react';
import { FlatList, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

import { OfflineBanner } from '@/components/offline-banner';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { makeStyles, SPACING } from '@/theme';

// Room below the caret for the rest of the field, its error and a following button.
const KEYBOARD_CLEARANCE = 110;

const FooterHeightContext = createContext(0);

/**
 * The frame of every screen: header, offline banner, content and a footer that stays above the keyboard.
 * With isScrollable false, the children fill the space and scroll themselves, with ScreenList or ScreenScrollView.
 */
export function Screen({ children, footer, header, isScrollable = true }) {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View style={styles.screen}>
      {header}
      {header ? <OfflineBanner /> : null}
      <FooterHeightContext value={footer ? footerHeight : 0}>
        {isScrollable ? <ScreenScrollView>{children}</ScreenScrollView> : <View style={styles.fill}>{children}</View>}
      </FooterHeightContext>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            style={[styles.footer, { paddingBottom: bottomInset + SPACING.sm }]}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

/** `gap` and `padding` are SPACING tokens. */
export function ScreenScrollView({ gap, padding, ...props }) {
  const footerHeight = useContext(FooterHeightContext);
  const contentStyle = useContentStyle({ gap, padding });

  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + KEYBOARD_CLEARANCE}
      contentContainerStyle={contentStyle}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}

/** A FlatList with the screen's margins, for any list that grows. */
export function ScreenList({ gap, padding, ...props }) {
  const contentStyle = useContentStyle({ gap, padding });

  return (
    <FlatList
      contentContainerStyle={contentStyle}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      windowSize={7}
      {...props}
    />
  );
}

function useContentStyle({ gap = 'sm', padding = 'md' }) {
  const hasFooter = useContext(FooterHeightContext) > 0;
  const bottomInset = useBottomInset();

  return {
    flexGrow: 1,
    gap: SPACING[gap],
    padding: SPACING[padding],
    paddingBottom: SPACING[padding] + (hasFooter ? 0 : bottomInset),
  };
}

const useStyles = makeStyles(({ colors }) => ({
  fill: { flex: 1 },
  footer: {
    backgroundColor: colors.surface,
    borderTopColor: colors.divider,
    borderTopWidth: 1,
    gap: SPACING.xxs,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.sm,
  },
  screen: { backgroundColor: colors.background, flex: 1 },
}));
