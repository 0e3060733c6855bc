import { type Category, getCategoryById } from '../category';
import type { Field } from '../field';
import type { ItemDetail } from '../item';
import type { Language } from '../settings';
import { escapeCell } from './cellEscapes';
import { serializeDetail, serializeValue } from './cells/serializeValue';
import { DETAIL_SUFFIXES, getFieldHeader, getHeaderKey, isDetailType } from './headers';

/** `header` and the cells are escaped for spreadsheets, but not yet quoted. */
export interface ExportColumn {
  header: string;
  getCell(item: ItemDetail): string;
}

export interface ExportWording {
  language: Language;
  titleHeader: string;
  categoryHeader: string;
}

/** Fields of different categories that share a column. */
type FieldGroup = [Field, ...Field[]];

function groupFields(fieldLists: readonly Field[][]): FieldGroup[] {
  const groups = new Map<string, FieldGroup>();
  for (const fields of fieldLists) {
    for (const field of fields.filter(({ type }) => type !== 'photo')) {
      const key = `${field.type} ${getHeaderKey(getFieldHeader(field))}`;
      const group = groups.get(key);
      if (!group) {
        groups.set(key, [field]);
      } else if (group.some(otherField => fields.includes(otherField))) {
        // An item can have a value in both fields, so they cannot share a column.
        groups.set(field.id, [field]);
      } else {
        group.push(field);
      }
    }
  }
  return [...groups.values()];
}

function listGroupColumns(group: FieldGroup, language: Language): ExportColumn[] {
  const [{ type }] = group;
  const header = getFieldHeader(group[0]);
  const findValue = (item: ItemDetail) =>
    group.map(({ id }) => item.currentValues[id]).find(Boolean);
  const columns: ExportColumn[] = [
    { header: escapeCell(header), getCell: item => serializeValue(findValue(item)) },
  ];
  if (isDetailType(type)) {
    columns.push({
      header: escapeCell(`${header} (${DETAIL_SUFFIXES[type][language]})`),
      getCell: item => serializeDetail(findValue(item)),
    });
  }
  return columns;
}

/** Several categories share one title column, which is followed by the category's name. */
export function listExportColumns(
  categories: readonly Category[],
  { language, titleHeader, categoryHeader }: ExportWording,
): ExportColumn[] {
  const listFieldColumns = (firstFieldIndex: number) =>
    groupFields(categories.map(({ fields }) => fields.slice(firstFieldIndex))).flatMap(group =>
      listGroupColumns(group, language),
    );
  if (categories.length === 1) {
    return listFieldColumns(0);
  }
  return [
    { header: titleHeader, getCell: item => escapeCell(item.title) },
    {
      header: categoryHeader,
      getCell: item => escapeCell(getCategoryById(categories, item.categoryId).name),
    },
    ...listFieldColumns(1),
  ];
}
