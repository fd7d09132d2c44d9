import {
  createEdit,
  type FieldsByRecordType,
  type RecordOf,
} from '@afterdial/contracts';
import { v4 as uuidv4 } from 'uuid';
import { queueCreate, queueDelete, queueUpdate } from '../../sync/queueWrites';
import type { AppDependencies } from '../AppDependencies';
import { commitWrites } from '../sync/commitWrites';

export type AgendaItemType = 'task' | 'event';

export function createAgendaItem<Type extends AgendaItemType>(
  dependencies: AppDependencies,
  type: Type,
  fields: FieldsByRecordType[Type],
): Promise<void> {
  return commitWrites(dependencies, transaction =>
    queueCreate(transaction, type, uuidv4(), fields),
  );
}

/** Queues only the values that differ from `shownItem`, so a change pulled since it was shown is kept. */
export function updateAgendaItem<Type extends AgendaItemType>(
  dependencies: AppDependencies,
  type: Type,
  shownItem: RecordOf<Type>,
  newValues: Partial<FieldsByRecordType[Type]>,
): Promise<void> {
  return commitWrites(dependencies, async transaction => {
    const edit = createEdit<FieldsByRecordType[Type]>(
      shownItem,
      newValues,
      transaction.serverNow.toISOString(),
    );
    if (edit) {
      await queueUpdate(transaction, type, shownItem.id, edit.changes);
    }
  });
}

export function deleteAgendaItem(
  dependencies: AppDependencies,
  type: AgendaItemType,
  id: string,
): Promise<void> {
  return commitWrites(dependencies, transaction =>
    queueDelete(transaction, type, id),
  );
}
