import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { ROUTES } from '@/navigation/routes';
import { makeStyles, MIN_TARGET_SIZE, RADII, SPACING, useColors } from '@/theme';

// The header does not scroll, so at the largest font it would leave no room for the content.
const MAX_FONT_SCALE = 1.3;
const LEADING_ICONS = { back: 'arrow-left', close: 'close' };

/** The header of a stack screen. `leading` is "back" or "close". `children` go below the title row. */
export function ScreenHeader({ actions, children, isSyncing, leading = 'back', leadingProps, subtitle, title }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();

  return (
    <HeaderFrame footer={children}>
      <IconButton
        icon={LEADING_ICONS[leading]}
        label={t(`actions.${leading}`)}
        style={styles.leading}
        tone="header"
        onPress={navigation.goBack}
        {...leadingProps}
      />
      <HeaderTitle subtitle={subtitle} title={title} variant="title2" />
      <SyncMarker isSyncing={isSyncing} />
      {actions}
    </HeaderFrame>
  );
}

/** The header of a tab, which always ends with Settings. */
export function TabHeader({ actions, children, isSyncing, title }) {
  return (
    <HeaderFrame footer={children}>
      <HeaderTitle title={title} variant="title1" />
      <SyncMarker isSyncing={isSyncing} />
      {actions}
      <SettingsButton />
    </HeaderFrame>
  );
}

/** A labelled pill, or its icon alone on a narrow screen. */
export function HeaderAction({ icon, label, onPress }) {
  const styles = useStyles();
  const isNarrow = useIsNarrow();

  if (isNarrow) {
    return <IconButton icon={icon} label={label} tone="header" onPress={onPress} />;
  }

  return (
    <Touchable aria-label={label} style={styles.action} onPress={() => onPress()}>
      <Icon color="onHeader" name={icon} size={22} />
      <Text color="onHeader" maxFontSizeMultiplier={1.1} variant="bodyStrong">
        {label}
      </Text>
    </Touchable>
  );
}

export function SettingsButton() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();

  return (
    <IconButton
      icon="cog-outline"
      label={t('title')}
      tone="header"
      onPress={() => navigation.navigate(ROUTES.settings)}
    />
  );
}

export function SyncMarker({ isSyncing }) {
  const { t } = useTranslation();
  const colors = useColors();

  return isSyncing ? (
    <ActivityIndicator accessible aria-label={t('syncing')} color={colors.onHeader} role="progressbar" />
  ) : null;
}

function HeaderFrame({ children, footer }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <Row gap="xs" style={styles.titleRow}>
        {children}
      </Row>
      {footer}
    </View>
  );
}

function HeaderTitle({ subtitle, title, variant }) {
  return (
    <Column flex={1}>
      <Text color="onHeader" maxFontSizeMultiplier={MAX_FONT_SCALE} numberOfLines={2} role="heading" variant={variant}>
        {title}
      </Text>
      {subtitle ? (
        <Text color="onHeaderSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE} numberOfLines={2} variant="detail">
          {subtitle}
        </Text>
      ) : null}
    </Column>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  action: {
    alignItems: 'center',
    backgroundColor: colors.headerInset,
    borderRadius: RADII.pill,
    flexDirection: 'row',
    gap: 6,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.md,
  },
  header: { backgroundColor: colors.header },
  leading: { backgroundColor: colors.transparent, marginLeft: -14, marginRight: -SPACING.xxs },
  titleRow: {
    minHeight: 64,
    paddingBottom: SPACING.xs,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    paddingTop: SPACING.xxs,
  },
}));
