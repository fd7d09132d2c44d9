import type { EventFields, TaskFields } from '@afterdial/contracts';
import { capitalize } from 'es-toolkit';
import {
  getText,
  type CrmUserOperations,
  type ListedEvent,
  type ListedPerson,
  type ListedTask,
  type LoggedActivity,
  type PersonDetails,
  type RowValues,
} from '../FakeCrm.ts';
import { formatDateTime, type Organization } from './Organization.ts';
import {
  buildPersonValues,
  findOrInsertAccount,
  insertPerson,
} from './seedOrganization.ts';

const ACTIVITY_KINDS: Record<string, LoggedActivity['kind']> = {
  Call: 'call',
  Email: 'email',
};

export function listUndeletedRows(
  organization: Organization,
  objectName: string,
): RowValues[] {
  return organization.listRows(objectName).filter(row => !row.IsDeleted);
}

/** A task that was completed in the app has no description; every logged activity has one. */
function isLoggedActivity(task: RowValues): boolean {
  return Boolean(task.IsClosed && task.Description);
}

function parseLoggedActivity(task: RowValues): LoggedActivity {
  return {
    crmId: String(task.Id),
    kind: ACTIVITY_KINDS[String(task.TaskSubtype)] ?? 'other',
    subject: String(task.Subject),
    text: String(task.Description),
    durationSec:
      typeof task.CallDurationInSeconds === 'number'
        ? task.CallDurationInSeconds
        : null,
    personCrmId: getText(task.WhoId),
  };
}

function parsePersonDetails(person: RowValues): PersonDetails {
  return {
    firstName: getText(person.FirstName),
    lastName: getText(person.LastName),
    title: getText(person.Title),
    email: getText(person.Email),
    mobilePhone: getText(person.MobilePhone),
    workPhone: getText(person.Phone),
  };
}

function buildTaskValues(task: Partial<TaskFields>): Partial<RowValues> {
  return {
    Subject: task.subject,
    ActivityDate: task.dueDate,
    Priority: task.priority && capitalize(task.priority),
    Status:
      task.status && { open: 'Not Started', done: 'Completed' }[task.status],
    WhoId: task.contactId,
  };
}

function parseTask(task: RowValues): ListedTask {
  const lowerPriority = task.Priority === 'Low' ? 'low' : 'normal';
  return {
    crmId: String(task.Id),
    subject: String(task.Subject),
    dueDate: getText(task.ActivityDate),
    priority: task.IsHighPriority ? 'high' : lowerPriority,
    status: task.IsClosed ? 'done' : 'open',
    contactId: getText(task.WhoId),
  };
}

function buildEventValues(event: EventFields): RowValues {
  return {
    Subject: event.title,
    IsAllDayEvent: event.isAllDay,
    StartDateTime: formatDateTime(new Date(event.start)),
    EndDateTime: formatDateTime(new Date(event.end)),
    Location: event.location,
    WhoId: event.contactId,
    IsChild: event.readOnlyReason === 'invitation',
    IsRecurrence2: event.readOnlyReason === 'recurring',
  };
}

function parseEvent(event: RowValues): ListedEvent {
  const parseBoundary = (time: string): string =>
    event.IsAllDayEvent ? time.slice(0, 10) : new Date(time).toISOString();
  const seriesReason = event.IsRecurrence2 ? 'recurring' : null;
  return {
    crmId: String(event.Id),
    title: String(event.Subject),
    isAllDay: Boolean(event.IsAllDayEvent),
    start: parseBoundary(String(event.StartDateTime)),
    end: parseBoundary(String(event.EndDateTime)),
    location: getText(event.Location),
    contactId: getText(event.WhoId),
    readOnlyReason: event.IsChild ? 'invitation' : seriesReason,
  };
}

export function createUserOperations(
  organization: Organization,
): CrmUserOperations {
  const getRow = (id: string): RowValues => organization.findRow(id) ?? {};
  const parsePerson = (person: RowValues): ListedPerson => ({
    ...parsePersonDetails(person),
    crmId: String(person.Id),
    crmKind: 'IsConverted' in person ? 'lead' : 'contact',
    company: getText(person.Company ?? getRow(String(person.AccountId)).Name),
    notes: getText(person.Description),
  });

  return {
    addPerson: person => insertPerson(organization, person),
    updatePerson: (crmId, changes) =>
      organization.updateRow(crmId, buildPersonValues(changes)),
    listPeople: () =>
      ['Contact', 'Lead']
        .flatMap(objectName => listUndeletedRows(organization, objectName))
        .filter(person => !person.IsConverted)
        .map(parsePerson),
    renameAccount: (contactCrmId, name) =>
      organization.updateRow(String(getRow(contactCrmId).AccountId), {
        Name: name,
      }),
    mergeContacts: (duplicateCrmId, masterCrmId) =>
      organization.updateRow(duplicateCrmId, {
        IsDeleted: true,
        MasterRecordId: masterCrmId,
      }),
    convertLead(leadCrmId) {
      const lead = getRow(leadCrmId);
      const contactCrmId = organization.insertRow('Contact', {
        ...buildPersonValues(parsePersonDetails(lead)),
        AccountId: findOrInsertAccount(organization, String(lead.Company)),
      });
      organization.updateRow(leadCrmId, {
        IsConverted: true,
        ConvertedContactId: contactCrmId,
      });
      return contactCrmId;
    },

    addTask: task => organization.insertRow('Task', buildTaskValues(task)),
    updateTask: (crmId, changes) =>
      organization.updateRow(crmId, buildTaskValues(changes)),
    listTasks: () =>
      listUndeletedRows(organization, 'Task')
        .filter(task => !isLoggedActivity(task))
        .map(parseTask),

    addEvent: event => organization.insertRow('Event', buildEventValues(event)),
    updateEvent: (crmId, changes) =>
      organization.updateRow(
        crmId,
        buildEventValues({ ...parseEvent(getRow(crmId)), ...changes }),
      ),
    listEvents: () => listUndeletedRows(organization, 'Event').map(parseEvent),

    listLoggedActivities: () =>
      listUndeletedRows(organization, 'Task')
        .filter(isLoggedActivity)
        .map(parseLoggedActivity),
  };
}
