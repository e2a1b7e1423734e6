import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useSelector } from 'react-redux';

import { Card } from '@/components/card';
import { Column, Row } from '@/components/layout';
import { StatusPlaceholder } from '@/components/status-placeholder';
import { Text } from '@/components/text';
import { selectIsOnline } from '@/store/connection-slice';
import { RADII, useColors } from '@/theme';

const LOADING_TIMEOUT_MS = 15_000;

/**
 * Stands in for data that this phone has never loaded: a skeleton (`children`, or three cards), then an
 * explanation when the phone is offline or the server has not answered.
 */
export function LoadingPlaceholder({ children, label }) {
  const { t } = useTranslation();
  const colors = useColors();
  const isOnline = useSelector(selectIsOnline);
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setHasTimedOut(true), LOADING_TIMEOUT_MS);

    return () => clearTimeout(timer);
  }, []);

  if (!isOnline || hasTimedOut) {
    return <StatusPlaceholder icon="cloud-off-outline" message={t('notLoaded.message')} title={t('notLoaded.title')} />;
  }

  return (
    <Column gap="sm">
      <Row accessible gap="xs">
        <ActivityIndicator aria-hidden color={colors.primary} />
        <Text color="textSecondary" variant="detail">
          {label}
        </Text>
      </Row>
      {children ?? [0, 1, 2].map((index) => <SkeletonCard key={index} />)}
    </Column>
  );
}

export function Skeleton({ flex, height, width }) {
  const colors = useColors();

  return <View style={{ backgroundColor: colors.surfaceMuted, borderRadius: RADII.control, flex, height, width }} />;
}

export function SkeletonCard() {
  return (
    <Card padding="xs">
      <Row gap="sm">
        <Skeleton height={104} width={104} />
        <Column flex={1} gap="sm">
          <Skeleton height={18} width="80%" />
          <Skeleton height={14} width="45%" />
          <Skeleton height={14} width="90%" />
        </Column>
      </Row>
    </Card>
  );
}
