// Reads what read-excel-file does not expose: hidden sheets, extents, merges, number formats and error cells.

type Attributes = Record<string, string | undefined>;

interface CellPosition {
  rowIndex: number;
  columnIndex: number;
}

export interface SheetLayout {
  isHidden: boolean;
  /** The extent of the cells that have a value. */
  rowCount: number;
  columnCount: number;
  filledRowCount: number;
  mergedRanges: { start: CellPosition; end: CellPosition }[];
  /** The cells whose number format adds zeros, such as 0000000 or 00.00. */
  paddedCells: (CellPosition & { format: string })[];
  errorCells: CellPosition[];
}

const PADDING_FORMAT_PATTERN = /^0+(\.0{1,9})?$/;
const BUILT_IN_FORMATS = [{ numFmtId: '2', formatCode: '0.00' }];

/** Yields the attributes of each `tagName` element. A self-closing element is empty. */
function* findElements(xml: string, tagName: string, { skipsEmpty = false } = {}): Generator<Attributes> {
  for (const [tag] of xml.matchAll(new RegExp(`<(?:\\w+:)?${tagName}\\b[^<>]*>`, 'g'))) {
    if (skipsEmpty && tag.endsWith('/>')) continue;
    const attributes: Attributes = {};
    for (const [, name = '', , value] of tag.matchAll(/[\s:](\w+)=(["'])(.*?)\2/g)) attributes[name] = value;
    yield attributes;
  }
}

/** Parses an address such as B7. */
function parseAddress(address: string): CellPosition {
  const letters = address.replace(/\d+$/, '');
  const columnNumber = [...letters].reduce((total, letter) => total * 26 + parseInt(letter, 36) - 9, 0);
  return { rowIndex: Number(address.slice(letters.length)) - 1, columnIndex: columnNumber - 1 };
}

/** Returns the number format of each cell style, by the style's index. */
function readNumberFormats(stylesXml: string): string[] {
  const formats = [...findElements(stylesXml, 'numFmt'), ...BUILT_IN_FORMATS];
  const [, cellStylesXml = ''] = stylesXml.split('cellXfs');
  return [...findElements(cellStylesXml, 'xf')].map(
    (style) => formats.find(({ numFmtId }) => numFmtId === style.numFmtId)?.formatCode ?? '',
  );
}

function readSheetLayout(sheetXml: string, numberFormats: string[], isHidden: boolean): SheetLayout {
  const layout: SheetLayout = {
    isHidden,
    rowCount: 0,
    columnCount: 0,
    filledRowCount: 0,
    mergedRanges: [],
    paddedCells: [],
    errorCells: [],
  };
  for (const cell of findElements(sheetXml, 'c', { skipsEmpty: true })) {
    const { r: address = 'A1', s: styleIndex = 0, t: cellType } = cell;
    const position = parseAddress(address);
    if (position.rowIndex >= layout.rowCount) layout.filledRowCount++;
    layout.rowCount = Math.max(layout.rowCount, position.rowIndex + 1);
    layout.columnCount = Math.max(layout.columnCount, position.columnIndex + 1);
    const format = numberFormats[Number(styleIndex)] ?? '';
    if (PADDING_FORMAT_PATTERN.test(format)) layout.paddedCells.push({ ...position, format });
    if (cellType === 'e') layout.errorCells.push(position);
  }
  for (const { ref: range = '' } of findElements(sheetXml, 'mergeCell')) {
    const [start, end] = range.split(':').map(parseAddress);
    if (start && end) layout.mergedRanges.push({ start, end });
  }
  return layout;
}

/** Returns the layout of each sheet, in the workbook's order. */
export function readWorkbookLayout(files: Map<string, Buffer>): SheetLayout[] {
  const readXml = (path: string): string =>
    files.get(path.startsWith('/') ? path.slice(1) : `xl/${path}`)?.toString() ?? '';
  const numberFormats = readNumberFormats(readXml('styles.xml'));
  const relationships = [...findElements(readXml('_rels/workbook.xml.rels'), 'Relationship')];

  return [...findElements(readXml('workbook.xml'), 'sheet')].map(({ id, state = 'visible' }) => {
    const sheetPath = relationships.find((relationship) => relationship.Id === id)?.Target ?? '';
    return readSheetLayout(readXml(sheetPath), numberFormats, state !== 'visible');
  });
}
