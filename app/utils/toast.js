import Toast from 'react-native-toast-message';
import { announceShown } from './announce';

const SHOWN_FOR = { success: 3000, notice: 5000, error: 6000 };

let current = null;

function show(type, text, { detail, icon, onPress, about } = {}) {
  // Showing alone leaves the last toast's timer running until the next render, and it may fire.
  hideToast();
  const toast = { type, text1: text, text2: detail, props: { icon, onPress } };
  current = { toast, about, until: Date.now() + SHOWN_FOR[type] };
  resumeToast();
  announceShown([text, detail].filter(Boolean).join('. '));
}

/** Shows the current toast in whichever host is now on top, for what is left of its time. */
export function resumeToast() {
  const visibilityTime = current ? current.until - Date.now() : 0;
  if (visibilityTime > 0) Toast.show({ ...current.toast, visibilityTime });
}

export function hideToast() {
  current = null;
  Toast.hide();
}

export function hideToastAbout(id) {
  if (id && current?.about === id) hideToast();
}

export const toast = {
  success: (text) => show('success', text),
  error: (text, options) => show('error', text, options),
  /** A banner. `options` are `detail`, `icon`, `onPress`, and the id of what it is `about`. */
  notice: (text, options) => show('notice', text, options),
  /** Says why a call failed, unless it was called off or the session has ended anyway. */
  failure(error) {
    if (error.code !== 'cancelled' && error.code !== 'unauthorized') show('error', error.message);
  },
};
