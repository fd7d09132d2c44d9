import { createTestApp } from '../../../dev/testing/createTestApp';
import { waitUntil } from '../../../dev/testing/waitUntil';
import { getTranscriptText } from '../../domain/activities/transcript';
import { createDictation } from './createDictation';

describe.each(['android', 'ios'])('on %s', platform => {
  let testApp;
  let recognizer;
  let dictation;

  beforeEach(async () => {
    testApp = await createTestApp({ platform, isSignedIn: false });
    recognizer = testApp.speechRecognizer;
    dictation = createDictation(testApp.dependencies);
  });

  const getText = () =>
    getTranscriptText(dictation.store.getState().transcript);
  const waitUntilListening = () =>
    waitUntil(() => recognizer.store.getState().isListening);
  const waitUntilIdle = () =>
    waitUntil(() => dictation.store.getState().status === 'idle');

  async function speakWords(words) {
    await waitUntilListening();
    recognizer.speakWords(words);
  }

  async function stopRecording() {
    dictation.stopRecording();
    await waitUntilIdle();
  }

  it('shows words after the typed text before they are final', async () => {
    dictation.startRecording('Met Priya.');

    await speakWords('Needs');
    await speakWords('forty');

    expect(dictation.store.getState().transcript).toEqual({
      committedText: 'Met Priya.',
      partialText: ' Needs forty',
    });
  });

  it('keeps the phrases before and after a pause, once each', async () => {
    dictation.startRecording('');

    await speakWords('Needs forty units');
    recognizer.pauseSpeaking();
    testApp.clock.advance(4000);
    await speakWords('deliver in May');
    await stopRecording();

    expect(getText()).toBe('Needs forty units deliver in May');
  });

  it('does not repeat the last phrase when stopped after a pause', async () => {
    dictation.startRecording('');

    await speakWords('Needs forty units');
    recognizer.pauseSpeaking();
    await stopRecording();

    expect(getText()).toBe('Needs forty units');
  });

  it('keeps a phrase that is spoken twice', async () => {
    dictation.startRecording('');

    await speakWords('five');
    recognizer.pauseSpeaking();
    await speakWords('five');
    await stopRecording();

    expect(getText()).toBe('five five');
  });

  it('restarts when the system ends the session', async () => {
    dictation.startRecording('');

    await speakWords('First minute');
    recognizer.finishSession();
    await speakWords('second minute');

    expect(getText()).toBe('First minute second minute');
  });

  it('restarts after several sessions without speech', async () => {
    dictation.startRecording('');

    for (let sessionCount = 0; sessionCount < 3; sessionCount++) {
      await waitUntilListening();
      recognizer.finishSession();
    }
    await speakWords('Finally');

    expect(getText()).toBe('Finally');
  });

  it('continues on the device when the connection is lost', async () => {
    dictation.startRecording('');

    await speakWords('Entering');
    testApp.network.setOnline(false);
    await speakWords('the tunnel');

    expect(getText()).toBe('Entering the tunnel');
  });

  it('fails with "offline" and keeps the partial result without an on-device model', async () => {
    recognizer.store.setState({ hasOfflineModel: false });
    dictation.startRecording('');

    await speakWords('Entering');
    testApp.network.setOnline(false);
    await waitUntilIdle();

    expect(dictation.store.getState()).toMatchObject({
      failure: 'offline',
      transcript: { committedText: 'Entering' },
    });
  });

  it('fails with "microphone" while another app is recording', async () => {
    recognizer.store.setState({ isMicrophoneBusy: true });

    dictation.startRecording('');
    await waitUntilIdle();

    expect(dictation.store.getState().failure).toBe('microphone');
  });

  it('stops at 5,000 characters and keeps the words past the limit', async () => {
    dictation.startRecording('x'.repeat(4995));

    await speakWords('deliver in May');
    await waitUntilIdle();

    expect(getText().slice(4995)).toBe(' deliver in May');
    expect(dictation.store.getState().failure).toBe('full');
  });

  it('releases the microphone after 60 seconds of silence', async () => {
    dictation.startRecording('');
    await speakWords('Done');

    testApp.clock.advance(60_000);
    await waitUntil(() => !recognizer.store.getState().isListening);

    expect(dictation.store.getState().failure).toBe('silence');
  });

  it('keeps the partial result when no final one arrives within 3 seconds', async () => {
    recognizer.stopSession = async () => {};
    dictation.startRecording('');
    await speakWords('Call back');

    dictation.stopRecording();
    testApp.clock.advance(3000);

    expect(dictation.store.getState()).toMatchObject({
      status: 'idle',
      transcript: { committedText: 'Call back' },
    });
  });

  describe('when started again before the last result', () => {
    beforeEach(async () => {
      recognizer.stopSession = async () => {};
      dictation.startRecording('');
      await speakWords('Call back on');
      dictation.stopRecording();
      dictation.startRecording(getText());
    });

    it('lets that result complete its phrase', async () => {
      await speakWords('Friday');

      expect(dictation.store.getState().transcript.partialText).toBe(
        'Call back on Friday',
      );
    });

    it('starts a new session when that result does not arrive', async () => {
      const startSession = jest.spyOn(recognizer, 'startSession');

      testApp.clock.advance(3000);
      await waitUntil(() => startSession.mock.calls.length > 0);

      expect(dictation.store.getState().status).toBe('recording');
    });
  });

  it('does not open the microphone when stopped before the session starts', async () => {
    dictation.startRecording('');

    await stopRecording();

    expect(recognizer.store.getState().isListening).toBe(false);
  });
});
