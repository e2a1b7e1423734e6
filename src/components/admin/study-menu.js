import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { MenuRow } from '@/components/admin/menu-row';
import { ListCard } from '@/components/card';
import { SectionHeading } from '@/components/section-heading';
import { ROUTES } from '@/navigation/routes';
import { selectExercises } from '@/store/exercises-slice';
import { selectResources } from '@/store/resources-slice';
import { selectProviders, selectRosterPatients } from '@/store/roster-slice';
import { selectStudySettings } from '@/store/study-slice';
import { formatDate } from '@/utils/format-dates';

export function StudyMenu() {
  const { t } = useTranslation('admin');
  const { navigate } = useNavigation();
  const patients = useSelector(selectRosterPatients);
  const providers = useSelector(selectProviders).filter((provider) => provider.isActive);
  const exercises = useSelector(selectExercises).filter((exercise) => !exercise.isArchived);
  const resources = useSelector(selectResources).filter((resource) => resource.isPublished);
  const settings = useSelector(selectStudySettings);
  const familyCount = patients.flatMap((patient) => patient.familyUserIds).length;
  const adminCount = providers.filter((provider) => provider.isAdmin).length;
  const latestResourceDate = resources[0] && formatDate(resources[0].publishedAt, 'dayMonth');

  return (
    <>
      <SectionHeading title={t('menu.heading')} />
      <ListCard>
        <MenuRow
          icon="account-group-outline"
          subtitle={`${t('counts.patients', { count: patients.length })} · ${t('counts.family', { count: familyCount })}`}
          title={t('participants.title')}
          onPress={() => navigate(ROUTES.participants)}
        />
        <MenuRow
          icon="badge-account-outline"
          subtitle={`${t('counts.providers', { count: providers.length })}, ${t('counts.admins', { count: adminCount })}`}
          title={t('staff.title')}
          onPress={() => navigate(ROUTES.staff)}
        />
        <MenuRow
          icon="play-box-multiple-outline"
          subtitle={t('counts.exercises', { count: exercises.length })}
          title={t('menu.exercises')}
          onPress={() => navigate(ROUTES.library, { section: 'exercises' })}
        />
        <MenuRow
          icon="book-open-blank-variant-outline"
          subtitle={t('menu.resourcesDetail', { count: resources.length, date: latestResourceDate })}
          title={t('menu.resources')}
          onPress={() => navigate(ROUTES.library, { section: 'resources' })}
        />
      </ListCard>
      <ListCard>
        <MenuRow
          icon="tray-arrow-up"
          subtitle={t('menu.exportDetail')}
          title={t('export.title')}
          onPress={() => navigate(ROUTES.studyExport)}
        />
        <MenuRow
          icon="history"
          subtitle={t('menu.auditDetail')}
          title={t('audit.title')}
          onPress={() => navigate(ROUTES.auditTrail)}
        />
        <MenuRow
          icon="tune-variant"
          subtitle={settings?.name ?? t('menu.settingsMissing')}
          title={t('settings.title')}
          onPress={() => navigate(ROUTES.studySettings)}
        />
      </ListCard>
    </>
  );
}
