import { isReadOnly } from '@bendwell/domain/patients';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Notice } from '@/components/notice';
import { selectUser } from '@/store/session-slice';
import { getFirstName } from '@/utils/names';

/** Explains a withdrawn or completed patient's record, and shows nothing for an active one. */
export function ReadOnlyNotice({ patient }) {
  const { t } = useTranslation();
  const { role } = useSelector(selectUser);

  if (!isReadOnly(patient)) {
    return null;
  }

  const values = { context: role, name: getFirstName(patient.displayName) };

  return (
    <Notice
      icon="lock-outline"
      message={t('readOnly.message', values)}
      title={t(`readOnly.${patient.status}`, values)}
      tone="primary"
    />
  );
}
