import { isReadOnly } from '@bendwell/domain/patients';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Notice } from '@/components/notice';
import { selectStudySettings } from '@/store/study-slice';

/** Shows only to a patient or family member who can write to the care team. */
export function EmergencyNotice({ patient, user }) {
  const { t } = useTranslation('help');
  const replyHours = useSelector((state) => selectStudySettings(state)?.replyHours);

  if (user.role === 'provider' || isReadOnly(patient)) {
    return null;
  }

  return (
    <Notice
      icon="clock-alert-outline"
      message={replyHours ? t('replyHours', { replyHours }) : null}
      title={t('messagesWarning')}
    />
  );
}
