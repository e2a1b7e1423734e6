import { parseSync, types } from '@babel/core';
import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { getReasonKey } from '@/errors/describe-error';
import { i18n } from '@/i18n';

function parseFile(filePath) {
  const nodes = [];
  const options = { babelrc: false, configFile: false, parserOpts: { plugins: ['jsx'] } };

  types.traverseFast(parseSync(readFileSync(filePath, 'utf8'), options), (node) => nodes.push(node));

  return { filePath, nodes };
}

const parseDirectory = (directory) =>
  readdirSync(directory, { recursive: true })
    .filter((fileName) => fileName.endsWith('.js'))
    .map((fileName) => parseFile(path.join(directory, fileName)));

/** Returns the string literals that the expression `node` can evaluate to. */
function listLiterals(node) {
  switch (node?.type) {
    case 'StringLiteral':
      return [node.value];
    case 'ConditionalExpression':
      return [node.consequent, node.alternate].flatMap(listLiterals);
    case 'LogicalExpression':
      return [node.left, node.right].flatMap(listLiterals);
    case 'JSXExpressionContainer':
      return listLiterals(node.expression);
    default:
      return [];
  }
}

const listArguments = (nodes, functionName, index = 0) =>
  nodes
    .filter(({ callee }) => (callee?.property ?? callee)?.name === functionName)
    .flatMap((call) => listLiterals(call.arguments[index]));

/** Returns the literals given to object properties and JSX attributes named propertyName. */
const listValues = (nodes, propertyName) =>
  nodes.filter((node) => (node.key ?? node.name)?.name === propertyName).flatMap((node) => listLiterals(node.value));

/** Returns the dotted path of each text and group of texts, with and without its plural or context suffix. */
const listKeyPaths = (texts, prefix) =>
  Object.entries(texts).flatMap(([name, value]) => {
    const keyPaths = [prefix + name, prefix + name.split('_')[0]];

    return typeof value === 'string' ? keyPaths : [...keyPaths, ...listKeyPaths(value, `${prefix}${name}.`)];
  });

const listNamespaces = (nodes) => [
  'common',
  ...listArguments(nodes, 'useTranslation'),
  ...listArguments(nodes, 'getFixedT', 1),
];

function listIconNames(nodes) {
  const iconElements = nodes.filter((node) => types.isJSXOpeningElement(node) && node.name.name === 'Icon');
  const iconTables = nodes.filter((node) => types.isVariableDeclarator(node) && /ICONS/.test(node.id.name));

  return [
    ...listValues(nodes, 'icon'),
    ...listArguments(nodes, 'showToast', 1),
    ...iconElements.flatMap((element) => listValues(element.attributes, 'name')),
    ...iconTables.flatMap((table) => table.init.properties).flatMap((property) => listLiterals(property.value)),
  ];
}

const DEFINED_KEYS = new Set(
  Object.entries(i18n.getDataByLanguage('en')).flatMap(([namespace, texts]) => listKeyPaths(texts, `${namespace}:`)),
);
const APP_FILES = parseDirectory('src');
const SERVER_FILES = ['functions/src', 'functions/domain/src'].flatMap(parseDirectory);

test('every literal text key has a text', () => {
  const usages = APP_FILES.flatMap(({ filePath, nodes }) =>
    listArguments(nodes, 't').map((key) => ({ filePath, key, namespaces: listNamespaces(nodes) })),
  );

  const hasText = ({ key, namespaces }) =>
    DEFINED_KEYS.has(key) || namespaces.some((namespace) => DEFINED_KEYS.has(`${namespace}:${key}`));

  expect(usages).not.toHaveLength(0);
  expect(usages.filter((usage) => !hasText(usage))).toEqual([]);
});

test('every literal refusal reason has a text', () => {
  const reasons = [...APP_FILES, ...SERVER_FILES]
    .flatMap(({ nodes }) => listValues(nodes, 'reason'))
    .filter((reason) => reason.includes('.'));

  expect(reasons).not.toHaveLength(0);
  expect(reasons.filter((reason) => !DEFINED_KEYS.has(getReasonKey(reason)))).toEqual([]);
});

test('every literal icon name is in the icon font', () => {
  const iconNames = APP_FILES.flatMap(({ nodes }) => listIconNames(nodes));

  expect(iconNames).not.toHaveLength(0);
  expect(iconNames.filter((iconName) => !(iconName in glyphMap))).toEqual([]);
});
