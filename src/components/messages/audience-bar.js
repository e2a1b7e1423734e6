import { getMemberUserIds } from '@bendwell/domain/patients';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Avatar } from '@/components/avatar';
import { Icon } from '@/components/icon';
import { Row } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { ROUTES } from '@/navigation/routes';
import { makeStyles, MIN_TARGET_SIZE, SPACING } from '@/theme';
import { describeAudience, describeRole } from '@/utils/describe-members';

// The bar does not scroll, so at the largest font it would leave no room for the messages.
const FONT_SCALE_LIMIT = 1.3;

/** Says who can read the thread, and lists them when pressed. It leaves its space to the messages while the keyboard is open. */
export function AudienceBar({ patient, user }) {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isKeyboardOpen = useKeyboardState((keyboard) => keyboard.isVisible);

  if (isKeyboardOpen) {
    return null;
  }

  return (
    <Row gap="sm" style={styles.bar}>
      <Touchable style={[styles.control, styles.audience]} onPress={() => setIsSheetOpen(true)}>
        <Icon name="account-group-outline" size={20} />
        <Text color="primary" maxFontSizeMultiplier={FONT_SCALE_LIMIT} numberOfLines={2} variant="metadata">
          {describeAudience(patient, user)}
        </Text>
      </Touchable>
      {user.role === 'provider' ? null : (
        <Touchable aria-label={t('help:title')} style={styles.control} onPress={() => navigation.navigate(ROUTES.help)}>
          <Icon color="danger" name="lifebuoy" size={20} />
          <Text color="danger" maxFontSizeMultiplier={FONT_SCALE_LIMIT} variant="chip">
            {t('audience.help')}
          </Text>
        </Touchable>
      )}
      {isSheetOpen ? <MemberSheet patient={patient} user={user} onDismiss={() => setIsSheetOpen(false)} /> : null}
    </Row>
  );
}

function MemberSheet({ patient, user, onDismiss }) {
  const { t } = useTranslation('messages');

  return (
    <Sheet title={t('audience.title')} onDismiss={onDismiss}>
      {getMemberUserIds(patient).map((userId) => {
        const member = patient.membersByUserId[userId];

        return (
          <ListRow
            key={userId}
            leading={<Avatar name={member.displayName} />}
            subtitle={describeRole(member)}
            title={userId === user.id ? t('audience.self', { name: member.displayName }) : member.displayName}
          />
        );
      })}
    </Sheet>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  audience: { flex: 1, paddingVertical: SPACING.xxs },
  bar: { backgroundColor: colors.primaryTint, paddingHorizontal: SPACING.lg },
  control: { alignItems: 'center', flexDirection: 'row', gap: 6, minHeight: MIN_TARGET_SIZE },
}));
