import { Divider } from '@rneui/themed';
import { Fragment } from 'react';

import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';

/** `statistics` is [{ value, label, color }]. */
export function StatisticsRow({ statistics }) {
  return (
    <Row align="stretch" gap="xxs">
      {statistics.map(({ color, label, value }, index) => (
        <Fragment key={label}>
          {index > 0 ? <Divider orientation="vertical" /> : null}
          <Column accessible align="center" flex={1}>
            <Text align="center" color={color} maxFontSizeMultiplier={1.5} variant="title2">
              {value}
            </Text>
            <Text align="center" color={color ?? 'textSecondary'} maxFontSizeMultiplier={1.5} variant="detail">
              {label}
            </Text>
          </Column>
        </Fragment>
      ))}
    </Row>
  );
}
