import { mapValues } from 'es-toolkit';
import { z } from 'zod';
import type { RowValues } from '../FakeCrm.ts';
import { ApiError, createNotFoundError } from './ApiError.ts';
import type { FieldDefinition } from './objectDefinitions.ts';
import { formatDateTime, type Organization } from './Organization.ts';

const MAX_EVENT_DURATION_MS = 14 * 24 * 60 * 60 * 1000;

const VALUE_SCHEMAS: Partial<
  Record<FieldDefinition['type'], z.ZodType<RowValues[string]>>
> = {
  boolean: z.boolean(),
  int: z.int(),
  double: z.number(),
  date: z.iso.date(),
  datetime: z.iso
    .datetime({ offset: true })
    .transform(text => formatDateTime(new Date(text))),
};
const textValueSchema = z.string().transform(text => text.trim() || null);

function parseValue(
  name: string,
  field: FieldDefinition,
  input: unknown,
): RowValues[string] {
  const { success, data: value } = (
    VALUE_SCHEMAS[field.type] ?? textValueSchema
  )
    .nullable()
    .safeParse(input);
  if (!success) {
    throw new ApiError(
      400,
      'JSON_PARSER_ERROR',
      `Cannot deserialize instance of ${field.type} from ${JSON.stringify(input)}`,
    );
  }
  if (typeof value !== 'string') {
    return value;
  }
  if (field.length && value.length > field.length) {
    throw new ApiError(
      400,
      'STRING_TOO_LONG',
      `${name}: data value too large: ${value} (max length=${field.length})`,
      [name],
    );
  }
  if (field.values && !field.values.includes(value)) {
    throw new ApiError(
      400,
      'INVALID_OR_NULL_FOR_RESTRICTED_PICKLIST',
      `${name}: bad value for restricted picklist field: ${value}`,
      [name],
    );
  }
  if (field.type === 'email' && !z.email().safeParse(value).success) {
    throw new ApiError(
      400,
      'INVALID_EMAIL_ADDRESS',
      `${name}: invalid email address: ${value}`,
      [name],
    );
  }
  return value;
}

function assertUsableRow(organization: Organization, id: string): void {
  const row = organization.findRow(id);
  if (!row || organization.state.hiddenRowIds.includes(id)) {
    throw new ApiError(
      400,
      'INSUFFICIENT_ACCESS_ON_CROSS_REFERENCE_ENTITY',
      `insufficient access rights on cross-reference id: ${id}`,
      [],
    );
  }
  if (row.IsDeleted) {
    throw new ApiError(400, 'ENTITY_IS_DELETED', 'entity is deleted', []);
  }
  if (row.IsConverted) {
    throw new ApiError(
      400,
      'CANNOT_UPDATE_CONVERTED_LEAD',
      'cannot reference converted lead',
      [],
    );
  }
}

function assertBusinessRules(
  organization: Organization,
  objectName: string,
  row: RowValues,
): void {
  const durationMs =
    Date.parse(String(row.EndDateTime)) - Date.parse(String(row.StartDateTime));
  if (durationMs < 0 || durationMs > MAX_EVENT_DURATION_MS) {
    throw new ApiError(
      400,
      'FIELD_INTEGRITY_EXCEPTION',
      'Event duration must be between 0 and 14 days',
      ['DurationInMinutes'],
    );
  }
  const violatedRule = organization.state.validationRules.find(
    rule =>
      rule.objectName === objectName &&
      String(row[rule.fieldName]).includes(rule.forbiddenText),
  );
  if (violatedRule) {
    throw new ApiError(
      400,
      'FIELD_CUSTOM_VALIDATION_EXCEPTION',
      violatedRule.message,
      [violatedRule.fieldName],
    );
  }
}

/** Returns the values of a create, or of an update of `currentRow`, as Salesforce would store them. */
export function validateWrite(
  organization: Organization,
  objectName: string,
  body: Record<string, unknown>,
  currentRow?: RowValues,
): RowValues {
  const fields = organization.getVisibleFields(objectName);
  if (!fields) {
    throw createNotFoundError();
  }
  const values = mapValues(body, (input, name) => {
    const field = fields[name];
    if (!field) {
      throw new ApiError(
        400,
        'INVALID_FIELD',
        `No such column '${name}' on sobject of type ${objectName}`,
      );
    }
    if (
      field.access === 'readOnly' ||
      (field.access === 'createOnly' && currentRow)
    ) {
      throw new ApiError(
        400,
        'INVALID_FIELD_FOR_INSERT_UPDATE',
        `Unable to create/update fields: ${name}.`,
        [name],
      );
    }
    return parseValue(name, field, input);
  });

  const row = {
    ...mapValues(fields, field => field.defaultValue ?? null),
    ...currentRow,
    ...values,
  };
  const missingNames = Object.keys(fields).filter(
    name => fields[name]?.isRequired && row[name] === null,
  );
  if (missingNames.length > 0) {
    throw new ApiError(
      400,
      'REQUIRED_FIELD_MISSING',
      `Required fields are missing: [${missingNames.join(', ')}]`,
      missingNames,
    );
  }
  for (const referencedId of [currentRow?.Id, values.WhoId]) {
    if (referencedId) {
      assertUsableRow(organization, String(referencedId));
    }
  }
  assertBusinessRules(organization, objectName, row);
  return values;
}
