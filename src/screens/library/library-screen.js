import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ExercisesSection, ResourcesSection } from '@/components/library/library-sections';
import { Screen } from '@/components/screen';
import { HeaderAction, TabHeader } from '@/components/screen-header';
import { ToggleGroup } from '@/components/toggle-group';
import { useSubscriptions } from '@/hooks/use-subscriptions';
import { ROUTES } from '@/navigation/routes';
import { selectUser } from '@/store/session-slice';
import { createResourcesSubscription } from '@/sync/resources-subscriptions';
import { EXERCISES_SUBSCRIPTION } from '@/sync/subscriptions';

const SECTIONS = {
  exercises: { Content: ExercisesSection, editorRouteName: ROUTES.exerciseEditor },
  resources: { Content: ResourcesSection, editorRouteName: ROUTES.resourceEditor },
};

/** route.params.section is "exercises" or "resources". */
export function LibraryScreen({ navigation, route }) {
  const { t } = useTranslation('library');
  const { isAdmin, role } = useSelector(selectUser);
  const isSyncing = useSubscriptions([EXERCISES_SUBSCRIPTION, createResourcesSubscription(role)]);
  const section = route.params?.section ?? 'exercises';
  const { Content, editorRouteName } = SECTIONS[section];
  const addAction = <HeaderAction icon="plus" label={t('add')} onPress={() => navigation.navigate(editorRouteName)} />;

  const header = (
    <TabHeader actions={isAdmin ? addAction : null} isSyncing={isSyncing} title={t('tabs.library')}>
      <ToggleGroup
        options={Object.keys(SECTIONS).map((value) => ({ value, label: t(`${value}.title`) }))}
        palette="header"
        value={section}
        onChange={(value) => navigation.setParams({ section: value })}
      />
    </TabHeader>
  );

  return (
    <Screen header={header} isScrollable={false}>
      <Content />
    </Screen>
  );
}
