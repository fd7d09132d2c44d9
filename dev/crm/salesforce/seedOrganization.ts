import type { PersonDetails, RowValues } from '../FakeCrm.ts';
import { REP_NAME, type SeedAddress, type SeedPerson } from '../territory.ts';
import { USER_ID, type Organization } from './Organization.ts';

/** Adds the user and the stock picklist values that every new organization has. */
export function insertSetupRows(organization: Organization): void {
  organization.insertRow('User', { Id: USER_ID, Name: REP_NAME });
  [
    'Not Started',
    'In Progress',
    'Completed',
    'Waiting on someone else',
    'Deferred',
  ].forEach((name, index) =>
    organization.insertRow('TaskStatus', {
      ApiName: name,
      SortOrder: index,
      IsDefault: index === 0,
      IsClosed: name === 'Completed',
    }),
  );
  ['High', 'Normal', 'Low'].forEach((name, index) =>
    organization.insertRow('TaskPriority', {
      ApiName: name,
      SortOrder: index,
      IsDefault: name === 'Normal',
      IsHighPriority: name === 'High',
    }),
  );
}

function buildAddressValues(
  prefix: string,
  address: SeedAddress | undefined,
): Partial<RowValues> {
  return {
    [`${prefix}Street`]: address?.street,
    [`${prefix}City`]: address?.city,
    [`${prefix}State`]: address?.state,
    [`${prefix}Country`]: address?.country,
    [`${prefix}Latitude`]: address?.lat,
    [`${prefix}Longitude`]: address?.lng,
  };
}

export function findOrInsertAccount(
  organization: Organization,
  name: string,
  address?: SeedAddress,
): string {
  const account = organization
    .listRows('Account')
    .find(row => row.Name === name);
  return account
    ? String(account.Id)
    : organization.insertRow('Account', {
        Name: name,
        ...buildAddressValues('Billing', address),
      });
}

export function buildPersonValues(
  person: Partial<PersonDetails>,
): Partial<RowValues> {
  return {
    FirstName: person.firstName,
    LastName: person.lastName,
    Title: person.title,
    Email: person.email,
    MobilePhone: person.mobilePhone,
    Phone: person.workPhone,
  };
}

export function insertPerson(
  organization: Organization,
  person: SeedPerson,
): string {
  const values = buildPersonValues(person);
  if (person.crmKind === 'lead') {
    return organization.insertRow('Lead', {
      ...values,
      Company: person.company,
      ...buildAddressValues('', person.address),
    });
  }
  return organization.insertRow('Contact', {
    ...values,
    AccountId:
      person.company &&
      findOrInsertAccount(organization, person.company, person.address),
  });
}
