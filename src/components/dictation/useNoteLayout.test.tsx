import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { useNoteLayout } from './useNoteLayout';

it.each([
  [844, 81, 1, { layout: 'large', minHeight: 207 }],
  [667, 20, 1, { layout: 'large', minHeight: 91 }],
  [568, 20, 1, { layout: 'inline' }],
  [844, 81, 2, { layout: 'inline' }],
])(
  'with height %i, insets of %i and fontScale %i returns %j',
  (height, insetHeight, fontScale, expectedLayout) => {
    Dimensions.set({ window: { width: 375, height, scale: 2, fontScale } });

    const { result } = renderHook(useNoteLayout, {
      wrapper: props => (
        <SafeAreaInsetsContext
          {...props}
          value={{ top: insetHeight, bottom: 0 }}
        />
      ),
    });

    expect(result.current).toMatchObject(expectedLayout);
  },
);
