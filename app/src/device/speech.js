import * as Speech from 'expo-speech';

/** The phone's voice. `language` is `ko` or `en`, since Android cannot parse a region. */
export const speech = {
  // With a session of its own, iOS lowers the radio or the navigation app's voice and restores it.
  speak: (text, language) => Speech.speak(text, { language, useApplicationAudioSession: false }),
  stop: Speech.stop,
};
