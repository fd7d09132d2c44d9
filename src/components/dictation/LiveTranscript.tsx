import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  getTranscriptText,
  type Transcript,
} from '../../domain/activities/transcript';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';

interface LiveTranscriptProps {
  transcript: Transcript;
  /** The height that stays free for a button. */
  bottomInset: number;
}

/** Covers a text field during a recording, and keeps the newest words in view. */
export function LiveTranscript({
  transcript,
  bottomInset,
}: LiveTranscriptProps): ReactNode {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        styles.overlay,
        { paddingBottom: bottomInset },
      ]}
    >
      <ScrollView
        ref={scrollViewRef}
        nestedScrollEnabled
        contentContainerStyle={styles.content}
        onContentSizeChange={() =>
          scrollViewRef.current?.scrollToEnd({ animated: false })
        }
      >
        <AppText>
          {transcript.committedText}
          <AppText color="textMuted">
            {getTranscriptText(transcript) === ''
              ? 'Listening…'
              : transcript.partialText}
          </AppText>
        </AppText>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  overlay: {
    borderRadius: RADIUS.md - 1,
    backgroundColor: colors.background,
    boxShadow: `0 0 0 2px ${tones.primary.accent}`,
  },
  content: { padding: SPACING.md },
}));
