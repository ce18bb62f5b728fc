import { strToU8, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { workbookGrids } from './workbook.ts';

const RELATIONS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

const dated = (serial: number) => `s="1"><v>${serial}</v>`;

async function columnOf(cells: string[], flag = 'false') {
  const rows = cells.map((cell, at) => `<row r="${at + 1}"><c r="A${at + 1}" ${cell}</c></row>`);
  const parts = {
    'xl/workbook.xml': `<workbook xmlns:r="${RELATIONS}"><workbookPr date1904="${flag}"/><sheets><sheet name="Trips" r:id="a"/></sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships><Relationship Id="a" Type="${RELATIONS}/worksheet" Target="worksheets/sheet1.xml"/><Relationship Id="b" Type="${RELATIONS}/styles" Target="styles.xml"/></Relationships>`,
    'xl/styles.xml': '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>',
    'xl/worksheets/sheet1.xml': `<worksheet><sheetData>${rows.join('')}</sheetData></worksheet>`,
  };
  const file = zipSync(Object.fromEntries(Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)])));
  return (await workbookGrids(Buffer.from(file)))[0].top.map((row) => row.cells[0]);
}

test.each([
  ['false', 48043],
  ['1', 46581],
  ['true', 46581],
])('with date1904="%s", day %i is 14 July 2031', async (flag, serial) => {
  expect(await columnOf([dated(serial)], flag)).toEqual(['2031-07-14']);
});

test.each(['false', '1', 'true'])('with date1904="%s", 24:00 is not taken for 00:00', async (flag) => {
  expect(await columnOf([0, 0.5, 1].map(dated), flag)).toEqual(['00:00', '12:00', '24:00']);
  expect(await columnOf([1, 1.5].map(dated), flag)).toEqual(['00:00', '12:00']);
});

test('a cell with an error reads as it shows', async () => {
  const cells = ['t="e"><f>1/0</f><v>#DIV/0!</v>', 't="e" s="1"><v>#N/A</v>', 't="str"><v>Zoë t="e"</v>'];
  expect(await columnOf(cells)).toEqual(['#DIV/0!', '#N/A', 'Zoë t="e"']);
});
