import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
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
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef(null);
  // When topInset changes, the library reads a shared value during render, which Reanimated forbids.
  const [topInset] = useState(insets.top);

  useAndroidBack(onDismiss);
  useAnnouncement(title);

  useEffect(() => {
    Keyboard.dismiss();
    sheetRef.current.present();
  }, []);

  return (
    <BottomSheetModal
      ref={sheetRef}
      accessible={false}
      backdropComponent={Backdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      topInset={topInset}
      onDismiss={onDismiss}
    >
      <BottomSheetScrollView>
        <Column aria-modal style={[styles.content, { paddingBottom: insets.bottom + SPACING.md }]}>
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

function Backdrop(props) {
  return <BottomSheetBackdrop accessible={false} appearsOnIndex={0} disappearsOnIndex={-1} {...props} />;
}

const useStyles = makeStyles(({ colors }) => ({
  background: { backgroundColor: colors.surface, borderRadius: RADII.hero },
  content: { paddingHorizontal: SPACING.lg },
  handle: { backgroundColor: colors.controlBorder, width: 40 },
  titleRow: { marginBottom: SPACING.xs },
}));
