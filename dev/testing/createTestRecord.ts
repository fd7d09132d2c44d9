import type { FieldsByRecordType, RecordType } from '@afterdial/contracts';
import { v4 as uuidv4 } from 'uuid';
import { queueCreate } from '../../src/sync/queueWrites';
import { commitWrites } from '../../src/usecases/sync/commitWrites';
import type { TestApp } from './createTestApp';

/** Queues a new record, waits for the sync that this starts, and returns the record's id. */
export async function createTestRecord<Type extends RecordType>(
  testApp: TestApp,
  type: Type,
  fields: FieldsByRecordType[Type],
): Promise<string> {
  const id = uuidv4();
  await commitWrites(testApp.dependencies, transaction =>
    queueCreate(transaction, type, id, fields),
  );
  await testApp.waitUntilSynced();
  return id;
}
