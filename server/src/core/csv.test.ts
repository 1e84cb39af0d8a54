import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { csvFile } from './csv';

test('text that a spreadsheet would run stays text, and figures stay numbers', () => {
  const formulas = ['=1+1', '+1', '-1', '@SUM(A1)', '\t1', '  =1', '＝1'];
  const plain = ['Zoë, "Z"', 'two\nlines', 'a;=1'];
  const { bytes } = csvFile(
    'a.csv',
    ['Text', 'Sum'],
    [...formulas, ...plain].map((text) => [text, { figure: '-1.50' }]),
  );
  expect(parse(bytes, { bom: true, from: 2 })).toEqual(
    [...formulas.map((text) => `'${text}`), ...plain].map((text) => [text, '-1.50']),
  );
  expect(bytes).toMatch(/^\ufeffText,Sum\r\n.*"a;=1"/s);
});
