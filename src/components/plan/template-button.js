import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Button } from '@/components/button';
import { IconTile } from '@/components/icon-tile';
import { ListRow } from '@/components/list-row';
import { Sheet } from '@/components/sheet';
import { useConfirmation } from '@/confirm/confirm-provider';
import { useSubscriptions } from '@/hooks/use-subscriptions';
import { selectPlanTemplates } from '@/store/exercises-slice';
import { PLAN_TEMPLATES_SUBSCRIPTION } from '@/sync/subscriptions';

export function TemplateButton({ hasItems, onSelect }) {
  const { t } = useTranslation('plan');
  const requestConfirmation = useConfirmation();
  const templates = useSelector(selectPlanTemplates);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  useSubscriptions([PLAN_TEMPLATES_SUBSCRIPTION]);

  if (templates.length === 0) {
    return null;
  }

  async function selectTemplate(template) {
    const question = {
      title: t('templates.replaceTitle'),
      message: t('templates.replaceMessage', { name: template.name }),
      confirmLabel: t('templates.replace'),
    };

    setIsSheetOpen(false);

    if (!hasItems || (await requestConfirmation(question))) {
      onSelect(template);
    }
  }

  return (
    <>
      <Button
        icon="clipboard-list-outline"
        size="small"
        title={t('templates.open')}
        variant="tonal"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen ? (
        <Sheet title={t('templates.title')} onDismiss={() => setIsSheetOpen(false)}>
          {templates.map((template) => (
            <ListRow
              key={template.id}
              leading={<IconTile icon="clipboard-list-outline" />}
              subtitle={t('exerciseCount', { count: template.items.length })}
              title={template.name}
              onPress={() => selectTemplate(template)}
            />
          ))}
        </Sheet>
      ) : null}
    </>
  );
}
