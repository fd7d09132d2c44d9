const WARNING_PREFIX = 'Animated: `useNativeDriver` is not supported';

/**
 * react-native-paper always requests the native animation driver. react-native-web animates without
 * it, but warns with advice to run `pod install`.
 */
export function ignoreNativeDriverWarning(): void {
  const logWarning = console.warn;
  console.warn = (...values: unknown[]) => {
    if (!String(values[0]).startsWith(WARNING_PREFIX)) {
      logWarning(...values);
    }
  };
}
