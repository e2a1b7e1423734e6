import { parseMarkdown } from '@/utils/parse-markdown';

const flattenNodes = (nodes) => nodes.flatMap((node) => [node, ...flattenNodes(node.children)]);
const findNodes = (source, type) => flattenNodes(parseMarkdown(source)).filter((node) => node.type === type);

test('keeps HTML as text', () => {
  expect(findNodes('<b>Rest</b> & ice', 'text')).toMatchObject([{ text: '<b>Rest</b> & ice' }]);
});

test.each(['https://example.test/knee', 'HTTPS://example.test', 'tel:02079460123'])('links to %s', (url) => {
  expect(findNodes(`[Open](${url})`, 'link')).toMatchObject([{ attributes: { href: url } }]);
});

test.each(['http://example.test', 'javascript:void(0)', 'sms:123', 'file:///notes', '//example.test'])(
  'does not link to %s',
  (url) => {
    expect(findNodes(`[Open](${url}) <${url}>`, 'link')).toEqual([]);
  },
);

test('nests a list inside a quote', () => {
  expect(parseMarkdown('> - Rest')).toMatchObject([{ type: 'blockquote', children: [{ type: 'bullet_list' }] }]);
});

test('limits the depth of nested quotes', () => {
  expect(findNodes('>'.repeat(8000), 'blockquote')).toHaveLength(20);
});
