import { z } from 'zod';
import type { RowValues } from '../FakeCrm.ts';
import {
  buildQueryError,
  buildUnknownPropertyError,
} from './DataverseError.ts';
import { formatDateTime, type DataverseState } from './DataverseStore.ts';
import {
  ACTIVITY_PARTY_TABLE,
  type ColumnDefinition,
  type TableDefinition,
} from './tableDefinitions.ts';

type Value = RowValues[string];
type Predicate = (row: RowValues) => boolean;

// A string literal, the start of a lambda, a parenthesis or a word.
const TOKEN_PATTERN = /'(?:[^']|'')*'|\w+\/any\(\w+:|[()]|[^\s()]+/g;

const COMPARISONS: Record<string, (left: Value, right: Value) => boolean> = {
  eq: (left, right) => left === right,
  ne: (left, right) => left !== null && left !== right,
  ge: (left, right) => left !== null && right !== null && left >= right,
};

const stringLiteralSchema = z
  .string()
  .regex(/^'.*'$/s)
  .transform(text => text.slice(1, -1).replaceAll("''", "'"));

const LITERAL_SCHEMAS: Record<ColumnDefinition['type'], z.ZodType<Value>> = {
  String: stringLiteralSchema,
  Memo: stringLiteralSchema,
  Boolean: z.stringbool({ truthy: ['true'], falsy: ['false'] }),
  Integer: z.coerce.number().int(),
  Double: z.coerce.number(),
  DateTime: z.iso.datetime({ offset: true }).transform(formatDateTime),
  Guid: z.guid().toLowerCase(),
};

function parseComparison(
  table: TableDefinition,
  [column = '', operator = '', literal]: string[],
): Predicate {
  const definition = table.columns[column];
  if (!definition) {
    throw buildUnknownPropertyError(table.name, column);
  }
  const compare = COMPARISONS[operator];
  const value =
    literal === 'null'
      ? null
      : LITERAL_SCHEMAS[definition.type].safeParse(literal).data;
  if (!compare || value === undefined) {
    throw buildQueryError(
      `Syntax error in '${column} ${operator} ${literal}'.`,
    );
  }
  return row => compare(row[column] ?? null, value);
}

/** Parses the `$filter` syntax that the connector uses: and, or, eq, ne, ge and any. */
export function parseFilter(
  state: DataverseState,
  rootTable: TableDefinition,
  filter: string,
): Predicate {
  const tokens: string[] = filter.match(TOKEN_PATTERN) ?? [];
  const syntaxError = buildQueryError(`Syntax error in '${filter}'.`);

  function takeToken(expectedToken: string): boolean {
    return tokens[0] === expectedToken && tokens.shift() !== undefined;
  }

  function parseOperands(
    operator: string,
    parseOperand: () => Predicate,
  ): Predicate[] {
    const operands = [parseOperand()];
    while (takeToken(operator)) {
      operands.push(parseOperand());
    }
    return operands;
  }

  /** `columnPrefix` is the range variable and its slash inside a lambda, and empty outside. */
  function parseOr(table: TableDefinition, columnPrefix: string): Predicate {
    const alternatives = parseOperands('or', () => {
      const conditions = parseOperands('and', () =>
        parseTerm(table, columnPrefix),
      );
      return row => conditions.every(condition => condition(row));
    });
    return row => alternatives.some(alternative => alternative(row));
  }

  function parseGroup(table: TableDefinition, columnPrefix: string): Predicate {
    const predicate = parseOr(table, columnPrefix);
    if (!takeToken(')')) {
      throw syntaxError;
    }
    return predicate;
  }

  function parseTerm(table: TableDefinition, columnPrefix: string): Predicate {
    const token = tokens.shift() ?? '';
    if (token === '(') {
      return parseGroup(table, columnPrefix);
    }
    const [, collectionName, variable] =
      /^(\w+)\/any\((\w+):$/.exec(token) ?? [];
    if (collectionName) {
      if (!state.supportsLambdaFilters) {
        throw buildQueryError('The query node Any is not supported.');
      }
      if (collectionName !== `${table.name}_activity_parties`) {
        throw buildUnknownPropertyError(table.name, collectionName);
      }
      const isMatchingParty = parseGroup(ACTIVITY_PARTY_TABLE, `${variable}/`);
      return row =>
        state.partiesByActivityId[String(row.activityid)]?.some(
          isMatchingParty,
        ) ?? false;
    }
    if (!token.startsWith(columnPrefix)) {
      throw syntaxError;
    }
    return parseComparison(table, [
      token.slice(columnPrefix.length),
      ...tokens.splice(0, 2),
    ]);
  }

  const predicate = parseOr(rootTable, '');
  if (tokens.length > 0) {
    throw syntaxError;
  }
  return predicate;
}
