import { describe, expect, it } from 'vitest';
import { parseStaffList, type StaffList } from './staff-list';

const PHONES = ['+12025550111', '+12025550112'];

function parseText(text: string, encoding: BufferEncoding = 'utf8'): StaffList {
  return parseStaffList(Buffer.from(text, encoding), 'US');
}

describe('parseStaffList', () => {
  it.each([
    ['commas', 'Role,Phone\nEditor,+12025550111\nCounsel,(202) 555-0112\n'],
    [
      'semicolons, with commas in cells',
      'Role;Mobile, work\nEditor, news;2025550111\nCounsel;2025550112',
    ],
    ['tabs', 'Role\tTelephone\r\nEditor\t2025550111\r\nCounsel\t2025550112\r\n'],
    ['quoted cells', '"Role";"Phone"\n"Editor;\nnews";"2025550111"\n"Counsel";"2025550112"'],
    ['a byte order mark', '\ufeff"Phone",Role\n2025550111,Editor\n2025550112,Counsel'],
    [
      'a title that mentions phones',
      'Phone list,\nRole,Mobile\nEditor,2025550111\nCounsel,2025550112',
    ],
    ['a title above a single column', 'Phone list\n\nPhone\n2025550111\n2025550112'],
    ['empty rows', '\n;\nRole;Phone\n;\nEditor;2025550111\n\nCounsel;2025550112\n;\n'],
    ['a cell that mentions mobile', 'Team,Phone\nMobile apps,2025550111\nLegal,2025550112'],
    [
      'columns about phones',
      'Phone type,Phone,Phone extension\nMobile,2025550111,12\nWork,2025550112,13',
    ],
    ['two columns of numbers', 'Work phone,Mobile\n2025550111,\n,2025550112'],
    ['other numbers', 'Fax,Phone\n2025550198,2025550111\n2025550199,\n,2025550112'],
    ['a repeated header and number', 'Phone\n2025550111\nPhone\n2025550112\n+12025550111'],
    ['spreadsheet spellings', 'Phone\n"=""+12025550111"""\n2025550112.0'],
  ])('reads a file with %s', (_title, text) => {
    expect(parseText(text).phones).toEqual(PHONES);
  });

  it("reads Excel's Unicode text", () => {
    const text = '\ufeffRole\tPhone\r\nEditor\t2025550111\r\nCounsel\t2025550112\r\n';

    expect(parseText(text, 'utf16le').phones).toEqual(PHONES);
  });

  it('reports a row without a number', () => {
    expect(parseText('Role,Phone\nEditor,\nCounsel,2025550112').linesWithoutNumber).toEqual([2]);
  });

  it.each(['555-01', '1.20256E+10', 'ask reception', '"2025550112; 2025550113"'])(
    'names the line of the unreadable cell %s',
    (cell) => {
      expect(() => parseText(`Role,Phone\r\n\r\nEditor,2025550111\r\nCounsel,${cell}\r\n`)).toThrow(
        'Line 4:',
      );
    },
  );

  it.each(['utf8', 'utf16le'] as const)('counts a line break inside a cell in %s', (encoding) => {
    const text = '\ufeffRole,Phone\r\n"Editor\r\nnews",2025550111\r\nCounsel,555\r\n';

    expect(() => parseText(text, encoding)).toThrow('Line 4:');
  });

  it('asks for a country when a number has no calling code', () => {
    expect(() => parseStaffList(Buffer.from('Phone\n2025550111'))).toThrow('--country');
  });

  it.each([
    ['Role,Email\nEditor,desk@example.org', 'No column heading'],
    ['Role,Phone\n', 'no phone numbers'],
    ['Role,Phone\n"Editor,2025550111\nCounsel,2025550112', 'Quote Not Closed'],
  ])('refuses %j', (text, expectedMessage) => {
    expect(() => parseText(text)).toThrow(expectedMessage);
  });
});
