import type { SqlValue } from '../services/sqlite';

/** A statement, or a fragment of one, with the values of its `?` placeholders. */
export interface Sql {
  text: string;
  parameters: SqlValue[];
}

/** Builds parameterized SQL. An interpolated fragment is spliced in; any other value is bound. */
export function sql(strings: TemplateStringsArray, ...values: (Sql | SqlValue)[]): Sql {
  let text = strings[0] ?? '';
  const parameters: SqlValue[] = [];
  values.forEach((value, index) => {
    if (typeof value === 'object' && value !== null) {
      text += value.text;
      parameters.push(...value.parameters);
    } else {
      text += '?';
      parameters.push(value);
    }
    text += strings[index + 1];
  });
  return { text, parameters };
}

/** Only for text written in this directory, never for a user's text. */
export function createRawSql(text: string): Sql {
  return { text, parameters: [] };
}

export function joinSql(fragments: readonly Sql[], separator: string): Sql {
  return {
    text: fragments.map(fragment => fragment.text).join(separator),
    parameters: fragments.flatMap(fragment => fragment.parameters),
  };
}

/** Without operands, AND is true and OR is false. */
export function combineSql(operator: 'AND' | 'OR', operands: readonly Sql[]): Sql {
  if (operands.length === 0) {
    return operator === 'AND' ? sql`TRUE` : sql`FALSE`;
  }
  return sql`(${joinSql(operands, ` ${operator} `)})`;
}

/** The right side of `IN`. It binds one parameter, so the list can have any length. */
export function buildListSql(values: readonly (string | number)[]): Sql {
  return sql`(SELECT value FROM json_each(${JSON.stringify(values)}))`;
}
