import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { selectIsOnline } from '@/store/connection-slice';
import { selectUser } from '@/store/session-slice';
import { makeStyles, SPACING } from '@/theme';

export function OfflineBanner({ style }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useSelector(selectIsOnline);
  const role = useSelector((state) => selectUser(state)?.role ?? 'signedOut');

  if (isOnline) {
    return null;
  }

  return (
    <Row accessible gap="sm" style={[styles.banner, style]}>
      <Icon color="accentText" name="cloud-off-outline" />
      <Column flex={1}>
        <Text color="accentText" maxFontSizeMultiplier={1.3} variant="bodyBold">
          {t('offline.title')}
        </Text>
        <Text maxFontSizeMultiplier={1.3} variant="detail">
          {t(`offline.${role}`)}
        </Text>
      </Column>
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  banner: { backgroundColor: colors.accentTint, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
}));
