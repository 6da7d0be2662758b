// The real app on a stand-in phone. The dev page and the tests work it through `window.handset`.
import { registerRootComponent } from 'expo';
import { useSyncExternalStore } from 'react';

import { createHandset } from './createHandset.js';
import App from '../../app/App.js';
import DrawnMap from '../demo/DrawnMap.js';

const asked = new URLSearchParams(window.location.search);
const handset = createHandset({
  Map: DrawnMap,
  apiUrl: window.location.origin,
  language: asked.get('language') ?? 'ko',
  startAt: Number(asked.get('startAt') ?? Date.now()),
});
window.handset = handset;
// Korean breaks between words, as the app asks of a phone.
document.body.style.wordBreak = 'keep-all';

const Display = () => {
  const { shown, launches } = useSyncExternalStore(handset.store.subscribe, handset.store.get);
  return shown && <App key={launches} core={shown} />;
};

registerRootComponent(Display);
