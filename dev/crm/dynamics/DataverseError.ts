/** A failure that the fake reports in the Web API's error format. */
export class DataverseError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export function buildQueryError(message: string): DataverseError {
  return new DataverseError(400, '0x80060888', message);
}

export function buildUnknownPropertyError(
  tableName: string,
  propertyName: string,
): DataverseError {
  return buildQueryError(
    `Could not find a property named '${propertyName}' on type 'Microsoft.Dynamics.CRM.${tableName}'.`,
  );
}

export function buildUnknownSegmentError(segment: string): DataverseError {
  return new DataverseError(
    404,
    '0x80060888',
    `Resource not found for the segment '${segment}'.`,
  );
}

export function buildRowNotFoundError(
  tableName: string,
  id: string,
): DataverseError {
  return new DataverseError(
    404,
    '0x80040217',
    `Entity '${tableName}' With Id = ${id} Does Not Exist`,
  );
}
