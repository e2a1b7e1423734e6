import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Button } from '@/components/button';
import { Column } from '@/components/layout';
import { Markdown } from '@/components/learn/markdown';
import { ResourceMedia } from '@/components/learn/resource-media';
import { ResourceActions } from '@/components/library/item-actions';
import { ResourceStatus } from '@/components/library/resource-status';
import { Screen, ScreenScrollView } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { StatusPlaceholder } from '@/components/status-placeholder';
import { Text } from '@/components/text';
import { ROUTES } from '@/navigation/routes';
import { selectResource } from '@/store/resources-slice';
import { selectUser } from '@/store/session-slice';
import { useColors } from '@/theme';
import { formatByline } from '@/utils/format-resource';

/** route.params is { resourceId }. */
export function ArticleScreen({ navigation, route }) {
  const { t } = useTranslation('learn');
  const colors = useColors();
  const resource = useSelector((state) => selectResource(state, route.params.resourceId));
  const { isAdmin, role } = useSelector(selectUser);
  const isProvider = role === 'provider';

  if (!resource) {
    return (
      <Screen header={<ScreenHeader title={t('tabs.learn')} />}>
        <StatusPlaceholder icon="book-off-outline" message={t('removed.message')} title={t('removed.title')}>
          <Button title={t('removed.back')} onPress={navigation.goBack} />
        </StatusPlaceholder>
      </Screen>
    );
  }

  return (
    <Screen
      footer={isAdmin ? <ResourceActions resource={resource} /> : null}
      header={<ScreenHeader title={resource.topic} />}
      isScrollable={false}
    >
      <ScreenScrollView gap="none" padding="none" style={{ backgroundColor: colors.surface }}>
        {resource.mediaKey ? <ResourceMedia resource={resource} /> : null}
        <Column gap="md" padding="lg">
          <Column gap="xxs">
            <Text maxFontSizeMultiplier={1.5} role="heading" variant="title1">
              {resource.title}
            </Text>
            <Text color="textSecondary" variant="detail">
              {formatByline(resource)}
            </Text>
            {isProvider ? <ResourceStatus resource={resource} /> : null}
          </Column>
          {resource.body ? <Markdown source={resource.body} /> : null}
          {isProvider ? null : (
            <Button
              icon="lifebuoy"
              size="small"
              title={t('help:linkDetail')}
              variant="tonal"
              onPress={() => navigation.navigate(ROUTES.help)}
            />
          )}
        </Column>
      </ScreenScrollView>
    </Screen>
  );
}
