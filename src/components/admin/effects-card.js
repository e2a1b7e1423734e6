import { Card } from '@/components/card';
import { IconTile } from '@/components/icon-tile';
import { Row } from '@/components/layout';
import { Text } from '@/components/text';

/** Lists what an action will do, before the admin confirms it. `effects` are sentences. */
export function EffectsCard({ effects, icon, title, tone }) {
  return (
    <Card>
      <Row gap="sm">
        <IconTile icon={icon} tone={tone} />
        <Text role="heading" variant="title3">
          {title}
        </Text>
      </Row>
      {effects.map((effect) => (
        <Row key={effect} align="flex-start" gap="xs">
          <Text aria-hidden color="textSecondary" variant="bodyStrong">
            •
          </Text>
          <Text flex={1}>{effect}</Text>
        </Row>
      ))}
    </Card>
  );
}
