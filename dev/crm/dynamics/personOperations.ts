import { compact } from 'es-toolkit';
import {
  getText,
  type CrmUserOperations,
  type ListedPerson,
  type PersonDetails,
  type RowValues,
} from '../FakeCrm.ts';
import type { SeedAddress } from '../territory.ts';
import type { DataverseStore } from './DataverseStore.ts';
import { listOverflowTexts } from './listLoggedActivities.ts';

type PersonOperations = Pick<
  CrmUserOperations,
  | 'addPerson'
  | 'updatePerson'
  | 'listPeople'
  | 'renameAccount'
  | 'mergeContacts'
  | 'convertLead'
>;

function buildAddressValues(address?: SeedAddress): Partial<RowValues> {
  return {
    address1_line1: address?.street,
    address1_city: address?.city,
    address1_stateorprovince: address?.state,
    address1_country: address?.country,
    address1_latitude: address?.lat,
    address1_longitude: address?.lng,
  };
}

function buildPersonValues(person: Partial<PersonDetails>): Partial<RowValues> {
  return {
    firstname: person.firstName,
    lastname: person.lastName,
    jobtitle: person.title,
    emailaddress1: person.email,
    mobilephone: person.mobilePhone,
    telephone1: person.workPhone,
  };
}

export function createPersonOperations(
  store: DataverseStore,
): PersonOperations {
  function findOrInsertAccount(name: string, address?: SeedAddress): string {
    const account = store.listRows('account').find(row => row.name === name);
    return account
      ? String(account.accountid)
      : store.insertRow('account', { name, ...buildAddressValues(address) });
  }

  function parsePerson(row: RowValues): ListedPerson {
    const crmId = String(row.leadid ?? row.contactid);
    const account = store.findRow(
      'account',
      String(row._parentcustomerid_value),
    );
    return {
      crmId,
      crmKind: row.leadid ? 'lead' : 'contact',
      firstName: getText(row.firstname),
      lastName: getText(row.lastname),
      company: getText(row.companyname ?? account?.name),
      title: getText(row.jobtitle),
      email: getText(row.emailaddress1),
      mobilePhone: getText(row.mobilephone),
      workPhone: getText(row.telephone1),
      notes:
        compact([row.description, ...listOverflowTexts(store, crmId)]).join(
          '\n\n',
        ) || null,
    };
  }

  return {
    addPerson: ({ crmKind, company, address, ...person }) =>
      crmKind === 'lead'
        ? store.insertRow('lead', {
            ...buildPersonValues(person),
            ...buildAddressValues(address),
            companyname: company,
          })
        : store.insertRow('contact', {
            ...buildPersonValues(person),
            _parentcustomerid_value:
              company && findOrInsertAccount(company, address),
          }),
    updatePerson: (crmId, changes) =>
      store.updateRow(crmId, buildPersonValues(changes)),
    listPeople: () =>
      [...store.listRows('contact'), ...store.listRows('lead')]
        .filter(row => row.statecode === 0)
        .map(parsePerson),
    renameAccount: (contactCrmId, name) =>
      store.updateRow(
        String(store.getRow(contactCrmId)._parentcustomerid_value),
        { name },
      ),
    mergeContacts: (duplicateCrmId, masterCrmId) =>
      store.updateRow(duplicateCrmId, {
        statecode: 1,
        statuscode: 2,
        merged: true,
        _masterid_value: masterCrmId,
      }),
    convertLead(leadCrmId) {
      const lead = parsePerson(store.getRow(leadCrmId));
      store.updateRow(leadCrmId, { statecode: 1, statuscode: 3 });
      return store.insertRow('contact', {
        ...buildPersonValues(lead),
        _parentcustomerid_value:
          lead.company && findOrInsertAccount(lead.company),
        _originatingleadid_value: leadCrmId,
      });
    },
  };
}
