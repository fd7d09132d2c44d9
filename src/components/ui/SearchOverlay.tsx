import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { Overlay } from './Overlay';
import { Screen } from './Screen';
import { SearchField } from './SearchField';
import { TitleBar } from './TitleBar';

interface SearchOverlayProps {
  title: string;
  placeholder: string;
  renderResults: (searchQuery: string) => ReactNode;
  onClose: () => void;
}

// The query is state of the portal's content: props reach a portal one render late, which moves the caret.
function SearchOverlayContent({
  title,
  placeholder,
  renderResults,
  onClose,
}: SearchOverlayProps): ReactNode {
  const [searchQuery, setSearchQuery] = useState('');
  return (
    <Screen
      hasOwnLayout
      header={
        <>
          <TitleBar title={title} isModal onClose={onClose} />
          <View style={styles.search}>
            <SearchField
              placeholder={placeholder}
              query={searchQuery}
              onChangeQuery={setSearchQuery}
            />
          </View>
        </>
      }
    >
      {renderResults(searchQuery)}
    </Screen>
  );
}

/** A full-screen search field over its results. It is open while it is mounted. */
export function SearchOverlay(props: SearchOverlayProps): ReactNode {
  return (
    <Overlay
      label={props.title}
      position="fullScreen"
      onDismiss={props.onClose}
    >
      <SearchOverlayContent {...props} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
