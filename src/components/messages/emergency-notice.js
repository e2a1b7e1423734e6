import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Notice } from '@/components/notice';
import { selectStudySettings } from '@/store/study-slice';

export function EmergencyNotice() {
  const { t } = useTranslation('help');
  const replyHours = useSelector((state) => selectStudySettings(state)?.replyHours);

  return (
    <Notice
      icon="clock-alert-outline"
      message={replyHours ? t('replyHours', { replyHours }) : null}
      title={t('messagesWarning')}
    />
  );
}
