/** An error that the fake returns in Salesforce's format. */
export class ApiError extends Error {
  constructor(
    readonly statusCode: number,
    readonly errorCode: string,
    message: string,
    readonly fields?: string[],
  ) {
    super(message);
  }

  getBody(): object[] {
    return [
      { message: this.message, errorCode: this.errorCode, fields: this.fields },
    ];
  }
}

export function createNotFoundError(): ApiError {
  return new ApiError(
    404,
    'NOT_FOUND',
    'The requested resource does not exist',
  );
}
