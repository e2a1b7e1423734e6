import { RECORD_ID_COLUMN } from './columns.js';

function getFieldType({ choices, isYesNo }) {
  if (isYesNo) {
    return 'yesno';
  }

  return choices ? 'radio' : 'text';
}

const formatChoices = ({ choices = {} }) =>
  Object.entries(choices)
    .map(([code, label]) => `${code}, ${label}`)
    .join(' | ');

const getBlank = () => null;

const VALUE_GETTERS_BY_HEADING = {
  'Variable / Field Name': (column) => column.name,
  'Form Name': (column, table) => table.name,
  'Section Header': getBlank,
  'Field Type': getFieldType,
  'Field Label': (column) => column.label,
  'Choices, Calculations, OR Slider Labels': formatChoices,
  'Field Note': (column) => column.note,
  'Text Validation Type OR Show Slider Number': (column) => (column.range ? 'integer' : null),
  'Text Validation Min': (column) => column.range?.min,
  'Text Validation Max': (column) => column.range?.max,
  'Identifier?': getBlank,
  'Branching Logic (Show field only if...)': getBlank,
  'Required Field?': getBlank,
  'Custom Alignment': getBlank,
  'Question Number (surveys only)': getBlank,
  'Matrix Group Name': getBlank,
  'Matrix Ranking?': getBlank,
  'Field Annotation': getBlank,
};

const describeColumn = (column, table) =>
  Object.values(VALUE_GETTERS_BY_HEADING).map((getValue) => getValue(column, table));

/** Returns the rows of a REDCap data dictionary, in which each table is a form and record_id comes first, once. */
export const buildDataDictionary = (tables) => [
  Object.keys(VALUE_GETTERS_BY_HEADING),
  describeColumn(RECORD_ID_COLUMN, tables[0]),
  ...tables.flatMap((table) => table.columns.map((column) => describeColumn(column, table))),
];
