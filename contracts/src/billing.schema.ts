import { z } from 'zod';

/** The bundle identifier on iOS and the package name on Android. */
export const APP_ID = 'com.afterdial.app';

export const purchaseRequestSchema = z.object({
  store: z.enum(['apple', 'google']),
  /** Apple's signed transaction, or Google's purchase token. */
  receipt: z.string().min(1).max(16_000),
});
export type PurchaseRequest = z.infer<typeof purchaseRequestSchema>;
export type StoreName = PurchaseRequest['store'];
