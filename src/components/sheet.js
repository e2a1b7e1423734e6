import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/icon-button';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { useAndroidBack } from '@/hooks/use-android-back';
import { useAnnouncement } from '@/hooks/use-announcement';
import { makeStyles, RADII, SPACING } from '@/theme';

/** A bottom sheet of choices, open while it is mounted. Its children render outside the screen's navigation context. */
export function Sheet({ children, title, onDismiss }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef(null);
  // When topInset changes, the library reads a shared value during render, which Reanimated forbids.
  const [topInset] = useState(insets.top);

  useAndroidBack(onDismiss);
  useAnnouncement(title);

  // A tapped notification can open another screen while the sheet is showing.
  useEffect(() => navigation.addListener('blur', () => onDismiss()), [navigation, onDismiss]);

  useEffect(() => {
    const sheet = sheetRef.current;

    Keyboard.dismiss();
    sheet.present();

    // The library leaves a sheet on screen if it unmounts before its opening animation starts.
    return () => sheet.dismiss();
  }, []);

  return (
    <BottomSheetModal
      ref={sheetRef}
      accessible={false}
      backdropComponent={Backdrop}
      backgroundStyle={styles.background}
      containerComponent={ModalContainer}
      handleComponent={Handle}
      topInset={topInset}
      onDismiss={onDismiss}
    >
      <BottomSheetScrollView>
        <Column
          style={[styles.content, { paddingBottom: insets.bottom + SPACING.md }]}
          onAccessibilityEscape={onDismiss}
        >
          <Row gap="sm" style={styles.titleRow}>
            <Text flex={1} role="heading" variant="title2">
              {title}
            </Text>
            <IconButton icon="close" label={t('actions.close')} tone="neutral" onPress={onDismiss} />
          </Row>
          {children}
        </Column>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

// iOS hides only the siblings of a modal view from VoiceOver, so the flag goes on the sheet's outermost view.
function ModalContainer({ children }) {
  const styles = useStyles();

  return (
    <View accessibilityViewIsModal collapsable={false} style={styles.container}>
      {children}
    </View>
  );
}

// The library's handle is an adjustable control that a screen reader cannot adjust.
function Handle() {
  const styles = useStyles();

  return (
    <View style={styles.handleArea}>
      <View style={styles.handle} />
    </View>
  );
}

function Backdrop(props) {
  return <BottomSheetBackdrop accessible={false} appearsOnIndex={0} disappearsOnIndex={-1} {...props} />;
}

const useStyles = makeStyles(({ colors }) => ({
  background: { backgroundColor: colors.surface, borderRadius: RADII.hero },
  container: { inset: 0, pointerEvents: 'box-none', position: 'absolute' },
  content: { paddingHorizontal: SPACING.lg },
  handle: { backgroundColor: colors.controlBorder, borderRadius: RADII.pill, height: 4, width: 40 },
  handleArea: { alignItems: 'center', padding: 10 },
  titleRow: { marginBottom: SPACING.xs },
}));
