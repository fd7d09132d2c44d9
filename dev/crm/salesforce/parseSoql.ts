import { ApiError } from './ApiError.ts';

export type Literal = string | boolean | Date | null;

export type Condition =
  | { operator: 'AND' | 'OR'; operands: Condition[] }
  | {
      operator: 'IN' | '=' | '>=' | '<';
      fieldPath: string;
      literals: Literal[];
    };

export interface SoqlQuery {
  fieldPaths: string[];
  objectName: string;
  condition?: Condition;
  orderFieldPath?: string;
}

const TOKEN_PATTERN = /'(?:[^'\\\n]|\\[nrt'"\\])*'|>=|[\w.:-]+|\S/g;
const ESCAPED_CHARACTERS: Record<string, string> = {
  n: '\n',
  r: '\r',
  t: '\t',
};
const KEYWORD_LITERALS: Record<string, Literal> = {
  true: true,
  false: false,
  null: null,
};

function createSyntaxError(token = '<EOF>'): ApiError {
  return new ApiError(400, 'MALFORMED_QUERY', `unexpected token: ${token}`);
}

function takeIfNext(tokens: string[], expectedToken: string): boolean {
  return tokens[0] === expectedToken && tokens.shift() !== undefined;
}

function takeToken(tokens: string[], pattern: RegExp): string {
  const token = tokens.shift();
  if (!token || !pattern.test(token)) {
    throw createSyntaxError(token);
  }
  return token;
}

function takeList<Item>(
  tokens: string[],
  separator: string,
  takeItem: (tokens: string[]) => Item,
): Item[] {
  const items = [takeItem(tokens)];
  while (takeIfNext(tokens, separator)) {
    items.push(takeItem(tokens));
  }
  return items;
}

function takeName(tokens: string[]): string {
  return takeToken(tokens, /^[A-Za-z][\w.]*$/);
}

function takeLiteral(tokens: string[]): Literal {
  const token = takeToken(
    tokens,
    /^('.*'|true|false|null|\d{4}-\d\d-\d\dT\d\d:\d\d:\d\dZ)$/s,
  );
  if (token.startsWith("'")) {
    return token
      .slice(1, -1)
      .replace(
        /\\(.)/g,
        (_, character: string) => ESCAPED_CHARACTERS[character] ?? character,
      );
  }
  const keywordLiteral = KEYWORD_LITERALS[token];
  return keywordLiteral === undefined ? new Date(token) : keywordLiteral;
}

function takeOperand(tokens: string[]): Condition {
  if (takeIfNext(tokens, '(')) {
    const operands = takeList(tokens, 'OR', takeOperand);
    takeToken(tokens, /^\)$/);
    return { operator: 'OR', operands };
  }
  const fieldPath = takeName(tokens);
  const operator = tokens.shift();
  if (operator === '=' || operator === '>=' || operator === '<') {
    return { operator, fieldPath, literals: [takeLiteral(tokens)] };
  }
  if (operator !== 'IN') {
    throw createSyntaxError(operator);
  }
  takeToken(tokens, /^\($/);
  const literals = takeList(tokens, ',', takeLiteral);
  takeToken(tokens, /^\)$/);
  return { operator, fieldPath, literals };
}

/** Parses the subset of SOQL that the connector sends: AND at the top level, OR in parentheses. */
export function parseSoql(soql: string): SoqlQuery {
  const tokens: string[] = soql.match(TOKEN_PATTERN) ?? [];
  takeToken(tokens, /^SELECT$/);
  const fieldPaths = takeList(tokens, ',', takeName);
  takeToken(tokens, /^FROM$/);
  const query: SoqlQuery = { fieldPaths, objectName: takeName(tokens) };
  if (takeIfNext(tokens, 'WHERE')) {
    query.condition = {
      operator: 'AND',
      operands: takeList(tokens, 'AND', takeOperand),
    };
  }
  if (takeIfNext(tokens, 'ORDER')) {
    takeToken(tokens, /^BY$/);
    query.orderFieldPath = takeName(tokens);
  }
  if (tokens.length > 0) {
    throw createSyntaxError(tokens[0]);
  }
  return query;
}
