import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { ResourcePicture } from '@/components/learn/resource-picture';
import { StatusChip } from '@/components/status-chip';
import { Text } from '@/components/text';
import { SPACING } from '@/theme';
import { formatResourceSummary, getResourceIcon } from '@/utils/format-resource';

// At a font scale of 1. With less room, the text moves below the picture.
const MIN_TEXT_WIDTH = 150;

export function ResourceCard({ isFeatured, isNew, resource, onPress }) {
  const { t } = useTranslation('learn');
  const Layout = isFeatured ? FeaturedLayout : CompactLayout;
  const label = [isNew && t('new'), resource.title, formatResourceSummary(resource)].filter(Boolean).join(', ');
  const badge = isNew ? <StatusChip icon="star-four-points" label={t('new')} tone="highlight" /> : null;

  return (
    <Card aria-label={label} gap="xxs" padding="xs" onPress={onPress}>
      <Layout badge={badge} resource={resource} />
    </Card>
  );
}

function FeaturedLayout({ badge, resource }) {
  return (
    <>
      <ResourcePicture resource={resource} size="featured" />
      <View style={styles.featuredBadge}>{badge}</View>
      <Column gap="xxs" padding="xs">
        <Text variant="title2">{resource.title}</Text>
        <Summary resource={resource} />
      </Column>
    </>
  );
}

function CompactLayout({ badge, resource }) {
  const { fontScale } = useWindowDimensions();

  return (
    <Row style={styles.compact} wrap>
      <ResourcePicture resource={resource} size="compact" />
      <Column basis={MIN_TEXT_WIDTH * fontScale} gap="xxs" style={styles.compactText}>
        <Text variant="title3">{resource.title}</Text>
        <Row gap="xxs">
          <Column flex={1}>
            <Summary hasLength={!badge} resource={resource} />
          </Column>
          {badge}
        </Row>
      </Column>
    </Row>
  );
}

function Summary({ hasLength = true, resource }) {
  return (
    <Row gap="xxs">
      <Icon color="textSecondary" name={getResourceIcon(resource)} size={18} />
      <Text color="textSecondary" variant="detail">
        {hasLength ? formatResourceSummary(resource) : resource.topic}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  compact: { gap: SPACING.xs },
  compactText: { paddingHorizontal: 6 },
  featuredBadge: { position: 'absolute', right: SPACING.md, top: SPACING.md },
});
