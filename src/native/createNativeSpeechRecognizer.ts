import Voice from '@react-native-voice/voice';
import { Platform } from 'react-native';
import type { SpeechRecognizer } from '../services/SpeechRecognizer';
import { createVoiceRecognizer } from './createVoiceRecognizer';

export function createNativeSpeechRecognizer(): SpeechRecognizer {
  return createVoiceRecognizer(
    Voice,
    Platform.OS === 'ios' ? 'ios' : 'android',
  );
}
