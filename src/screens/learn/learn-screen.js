import { getPictureKey, isSameTopic, listTopics } from '@bendwell/domain/resources';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { ResourceCard } from '@/components/learn/resource-card';
import { TopicFilter } from '@/components/learn/topic-filter';
import { LoadingPlaceholder } from '@/components/loading-placeholder';
import { Screen, ScreenList } from '@/components/screen';
import { TabHeader } from '@/components/screen-header';
import { StatusPlaceholder } from '@/components/status-placeholder';
import { useLearnVisit } from '@/hooks/use-learn-visit';
import { useSubscriptions } from '@/hooks/use-subscriptions';
import { ROUTES } from '@/navigation/routes';
import {
  resourceOpened,
  selectHasLoadedResources,
  selectNewResourceIds,
  selectResources,
} from '@/store/resources-slice';
import { selectUser } from '@/store/session-slice';
import { createResourcesSubscription } from '@/sync/resources-subscriptions';

export function LearnScreen({ navigation }) {
  const { t } = useTranslation('learn');
  const dispatch = useDispatch();
  const allResources = useSelector(selectResources);
  const hasLoaded = useSelector(selectHasLoadedResources);
  const newResourceIds = useSelector(selectNewResourceIds);
  const isSyncing = useSubscriptions([createResourcesSubscription(useSelector(selectUser).role)]);
  const [selectedTopic, setSelectedTopic] = useState(null);

  const topics = listTopics(allResources);
  // The selected topic disappears when its last resource is unpublished.
  const topic = topics.includes(selectedTopic) ? selectedTopic : null;
  const resources = allResources.filter((resource) => !topic || isSameTopic(resource.topic, topic));

  // The filter is cleared so that it cannot hide a resource that the tab's badge counts.
  useLearnVisit(resources[0]?.publishedAt ?? 0, () => setSelectedTopic(null));

  function openResource({ id, publishedAt }) {
    dispatch(resourceOpened({ id, publishedAt }));
    navigation.navigate(ROUTES.article, { resourceId: id });
  }

  const renderResource = ({ index, item: resource }) => (
    <ResourceCard
      isFeatured={index === 0 && getPictureKey(resource) !== null}
      isNew={newResourceIds.includes(resource.id)}
      resource={resource}
      onPress={() => openResource(resource)}
    />
  );

  const header = (
    <TabHeader isSyncing={isSyncing} title={t('tabs.learn')}>
      {topics.length > 1 ? <TopicFilter topics={topics} value={topic} onChange={setSelectedTopic} /> : null}
    </TabHeader>
  );

  const emptyState = hasLoaded ? (
    <StatusPlaceholder
      icon="book-open-blank-variant-outline"
      illustration="seated"
      message={t('empty.message')}
      title={t('empty.title')}
    />
  ) : (
    <LoadingPlaceholder label={t('loading')} />
  );

  return (
    <Screen header={header} isScrollable={false}>
      <ScreenList key={topic} ListEmptyComponent={emptyState} data={resources} renderItem={renderResource} />
    </Screen>
  );
}
