import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { MarkdownText } from '@/components/learn/markdown-text';
import { Notice } from '@/components/notice';
import { NumberedStep } from '@/components/numbered-step';
import { Text } from '@/components/text';
import { SPACING, TYPOGRAPHY } from '@/theme';
import { parseMarkdown } from '@/utils/parse-markdown';

const COMPONENTS_BY_TYPE = {
  blockquote: Callout,
  bullet_list: BulletList,
  heading: Heading,
  ordered_list: OrderedList,
  paragraph: Paragraph,
};

export function Markdown({ source }) {
  const nodes = useMemo(() => parseMarkdown(source), [source]);

  return <Blocks gap="md" nodes={nodes} />;
}

function Blocks({ gap = 'xs', isInCallout = false, nodes }) {
  return (
    <Column gap={gap}>
      {nodes.map((node, index) => {
        const Block = COMPONENTS_BY_TYPE[node.type];

        return <Block key={index} isInCallout={isInCallout} node={node} />;
      })}
    </Column>
  );
}

function Paragraph({ isInCallout, node }) {
  return (
    <Text>
      <MarkdownText isInCallout={isInCallout} nodes={node.children} />
    </Text>
  );
}

function Heading({ isInCallout, node }) {
  return (
    <Text
      color={isInCallout ? 'accentText' : 'text'}
      role="heading"
      style={!isInCallout && styles.heading}
      variant="title3"
    >
      <MarkdownText nodes={node.children} />
    </Text>
  );
}

function Callout({ node }) {
  return (
    <Notice icon="alert-outline">
      <Blocks isInCallout nodes={node.children} />
    </Notice>
  );
}

function OrderedList({ node }) {
  const firstNumber = Number(node.attributes.start ?? 1);

  return (
    <Column gap="sm">
      {node.children.map((item, index) => (
        <NumberedStep key={index} number={firstNumber + index}>
          <Blocks nodes={item.children} />
        </NumberedStep>
      ))}
    </Column>
  );
}

function BulletList({ node }) {
  const { fontScale } = useWindowDimensions();

  return (
    <Column gap="xs">
      {node.children.map((item, index) => (
        <Row key={index} align="flex-start" gap="sm">
          <Column
            align="center"
            justify="center"
            style={[styles.bullet, { height: TYPOGRAPHY.body.lineHeight * fontScale }]}
          >
            <Icon name="circle-medium" size={20} />
          </Column>
          <Column flex={1}>
            <Blocks nodes={item.children} />
          </Column>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  bullet: { minWidth: 28 },
  heading: { marginBottom: -SPACING.xxs, marginTop: SPACING.xs },
});
