import { studySettingsSchema } from '@bendwell/domain/study-settings';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { saveStudySettings } from '@/api/admin-api';
import { AdminFormScreen } from '@/components/admin/admin-form-screen';
import { FormInput } from '@/forms/form-input';
import { FormTimeZoneInput } from '@/forms/form-time-zone-input';
import { useAdminForm } from '@/hooks/use-admin-form';
import { selectStudySettings } from '@/store/study-slice';

const EMPTY_SETTINGS = { name: '', defaultTimeZone: null, careTeamPhone: '', emergencyPhone: '', replyHours: '' };

export function StudySettingsScreen() {
  const { t } = useTranslation('admin');

  const adminForm = useAdminForm({
    defaultValues: useSelector(selectStudySettings) ?? EMPTY_SETTINGS,
    schema: studySettingsSchema,
    sendRequest: saveStudySettings,
    successMessage: t('settings.saved'),
  });

  const getFieldProps = (name) => ({
    control: adminForm.control,
    hint: t(`hints.${name}`),
    label: t(`fields.${name}`),
    name,
  });

  return (
    <AdminFormScreen adminForm={adminForm} submitLabel={t('settings.save')} title={t('settings.title')}>
      <FormInput {...getFieldProps('name')} autoCapitalize="words" />
      <FormTimeZoneInput {...getFieldProps('defaultTimeZone')} />
      <FormInput {...getFieldProps('careTeamPhone')} inputMode="tel" />
      <FormInput {...getFieldProps('emergencyPhone')} inputMode="tel" />
      <FormInput {...getFieldProps('replyHours')} />
    </AdminFormScreen>
  );
}
