import { useTranslation } from 'react-i18next';

import { StatusChip } from '@/components/status-chip';

const CHIPS_BY_STATUS = {
  active: { icon: 'check-circle', tone: 'success' },
  completed: { icon: 'flag-checkered', tone: 'primary' },
  withdrawn: { icon: 'exit-to-app', tone: 'neutral' },
};

export function PatientStatusChip({ status }) {
  const { t } = useTranslation();

  return <StatusChip label={t(`statuses.${status}`)} {...CHIPS_BY_STATUS[status]} />;
}

export function ProviderAccessChip({ provider }) {
  const { t } = useTranslation('admin');

  if (!provider.isActive) {
    return <StatusChip icon="account-off-outline" label={t('chips.deactivated')} />;
  }

  return provider.isAdmin ? <StatusChip icon="shield-account" label={t('chips.admin')} tone="primary" /> : null;
}
