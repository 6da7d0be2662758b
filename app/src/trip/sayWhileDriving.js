/** Speaks to a driver who is on a trip and has speech on. Says whether it did. */
export const sayWhileDriving = ({ services, settings, trips }, sentence) => {
  const { speech, language } = settings.store.get();
  if (!speech || trips.store.get().trip?.state !== 'active') return false;
  services.speech.speak(sentence, language);
  return true;
};
