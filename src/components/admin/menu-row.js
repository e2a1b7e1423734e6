import { IconTile } from '@/components/icon-tile';
import { ListRow } from '@/components/list-row';

export function MenuRow({ icon, isDestructive = false, subtitle, title, onPress }) {
  return (
    <ListRow
      aria-label={subtitle ? `${title}, ${subtitle}` : title}
      leading={<IconTile icon={icon} size={subtitle ? 48 : 40} tone={isDestructive ? 'danger' : 'primary'} />}
      subtitle={subtitle}
      title={title}
      titleColor={isDestructive ? 'danger' : 'text'}
      onPress={onPress}
    />
  );
}
