import { z } from 'zod';
import type { CallDirectory } from '../services/CallDirectory';
import type { Spec } from './specs/NativeCallDirectory';

const EXTENSION_DISABLED_CODE = '6';

const rejectionSchema = z.object({ code: z.string() });

export function createNativeCallDirectory(nativeModule: Spec): CallDirectory {
  return {
    async replaceEntries(entries) {
      try {
        await nativeModule.replaceEntries(
          entries.map(({ digits, label }) => `${digits}\t${label}`).join('\n'),
        );
        return null;
      } catch (error) {
        const code = rejectionSchema.safeParse(error).data?.code;
        if (code === undefined) {
          throw error;
        }
        // The entries are stored, and iOS loads them when the user enables the extension.
        return code === EXTENSION_DISABLED_CODE ? null : code;
      }
    },
    isEnabled: () => nativeModule.isEnabled(),
    openSettings: () => nativeModule.openSettings(),
  };
}
