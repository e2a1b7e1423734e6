import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { Card } from '@/components/card';
import { CountBadge } from '@/components/count-badge';
import { Icon } from '@/components/icon';
import { Row } from '@/components/layout';
import { SectionHeading } from '@/components/section-heading';
import { Text } from '@/components/text';
import { ROUTES } from '@/navigation/routes';
import { selectIsDiaryDue } from '@/store/diary-slice';
import { selectNewResourceCount } from '@/store/resources-slice';
import { selectTotalUnreadCount } from '@/store/unread-messages';
import { SPACING } from '@/theme';
import { formatBadgeLabel } from '@/utils/format-badge-label';

export function NavigationTiles({ today }) {
  const { t } = useTranslation('home');
  const isDiaryDue = useSelector((state) => selectIsDiaryDue(state, today));
  const newResourceCount = useSelector(selectNewResourceCount);
  const unreadCount = useSelector(selectTotalUnreadCount);

  return (
    <>
      <SectionHeading title={t('tiles.title')} />
      <Row align="stretch" style={styles.tiles} wrap>
        <NavigationTile icon="play-circle-outline" routeName={ROUTES.exercises} title={t('tabs.exercises')} />
        <NavigationTile
          badgeText={isDiaryDue ? t('diary.due') : null}
          icon="notebook-outline"
          routeName={ROUTES.diary}
          title={t('diary:titles.general')}
        />
        <NavigationTile icon="angle-acute" routeName={ROUTES.measure} title={t('tiles.measure')} />
        <NavigationTile
          badgeCount={unreadCount}
          icon="message-text-outline"
          routeName={ROUTES.messages}
          title={t('tabs.messages')}
        />
        <NavigationTile
          badgeCount={newResourceCount}
          icon="book-open-blank-variant-outline"
          routeName={ROUTES.learn}
          title={t('tabs.learn')}
        />
        <NavigationTile icon="video-outline" routeName={ROUTES.calls} title={t('tabs.calls')} />
      </Row>
    </>
  );
}

function NavigationTile({ badgeCount, badgeText, icon, routeName, title }) {
  const navigation = useNavigation();

  return (
    <Card
      aria-label={badgeText ? `${title}, ${badgeText}` : formatBadgeLabel(title, badgeCount)}
      gap="xs"
      padding="sm"
      style={styles.tile}
      onPress={() => navigation.navigate(routeName)}
    >
      <Row align="flex-start" justify="space-between">
        <Icon name={icon} size={30} />
        <CountBadge value={badgeText ?? badgeCount} />
      </Row>
      <Text variant="bodyStrong">{title}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minHeight: 84, minWidth: '30.5%', paddingLeft: 14, paddingRight: SPACING.sm },
  tiles: { gap: 10 },
});
