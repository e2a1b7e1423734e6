import { stringify } from 'csv-stringify/sync';
import { strToU8, Zip, ZipDeflate } from 'fflate';
import { Buffer } from 'node:buffer';

import { RECORD_ID_COLUMN } from './columns.js';
import { buildDataDictionary } from './data-dictionary.js';
import { readPatientData } from './read-patient-data.js';
import { TABLES } from './tables/index.js';

const getColumns = (table) => [RECORD_ID_COLUMN, ...table.columns];

const encodeRows = (rows) =>
  strToU8(stringify(rows, { cast: { boolean: (value) => (value ? '1' : '0') }, escape_formulas: true }));

const collectOutput = (zip) =>
  new Promise((resolve, reject) => {
    const chunks = [];

    zip.ondata = (error, chunk, isFinal) => {
      if (error) {
        reject(error);
      } else if (isFinal) {
        resolve(Buffer.concat([...chunks, chunk]));
      } else {
        chunks.push(chunk);
      }
    };
  });

function addCsvFile(zip, name, firstRows) {
  const file = new ZipDeflate(`${name}.csv`);

  zip.add(file);
  file.push(encodeRows(firstRows));

  return file;
}

function buildRows(table, patientData) {
  const columns = getColumns(table);

  return table
    .listRecords(patientData)
    .map((record) => columns.map((column) => column.getValue(record, patientData.patient)));
}

/** Returns the zip's bytes. Memory holds one patient's documents at a time, and the compressed output. */
export async function buildArchive(database, patients) {
  const zip = new Zip();
  const output = collectOutput(zip);
  const dictionaryFile = addCsvFile(zip, 'data_dictionary', buildDataDictionary(TABLES));
  const tableFiles = TABLES.map((table) => addCsvFile(zip, table.name, [getColumns(table).map(({ name }) => name)]));

  for (const patient of patients) {
    const patientData = await readPatientData(database, patient);

    TABLES.forEach((table, index) => tableFiles[index].push(encodeRows(buildRows(table, patientData))));
  }

  [dictionaryFile, ...tableFiles].forEach((file) => file.push(new Uint8Array(), true));
  zip.end();

  return output;
}
