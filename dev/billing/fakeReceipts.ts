import { v4 as uuidv4 } from 'uuid';

export const FAKE_PLAN = {
  id: 'com.afterdial.app.monthly',
  title: 'Afterdial Monthly',
  displayPrice: '$14.99',
};

/** A receipt carries its own content, so the fake store on a phone needs no link to the fake verifier. */
export function createFakeReceipt(buyerId = ''): string {
  return `fake:${uuidv4()}:${buyerId}`;
}

export function parseFakeReceipt(
  receipt: string,
): { buyerId: string | null } | null {
  const match = /^fake:[\w-]{36}:([\w-]*)$/.exec(receipt);
  return match && { buyerId: match[1] || null };
}
