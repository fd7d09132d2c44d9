import { removeUnstorableCharacters } from '@afterdial/contracts';
import { z } from 'zod';

/** An optional text field of a CRM record. Hidden, empty and blank values all become null. */
export const crmTextSchema = z
  .string()
  .nullish()
  .transform(text => removeUnstorableCharacters(text ?? '').trim() || null);
