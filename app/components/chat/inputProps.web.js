// Safari ends a composition before it reports the Enter that confirmed it.
const COMPOSING = 229;

/** Enter sends, Shift+Enter breaks the line, and Escape drops the quote. */
export const inputProps = ({ send, cancelReply }) => ({
  rows: 1,
  onKeyPress(event) {
    const { key, keyCode, shiftKey, isComposing } = event.nativeEvent;
    if (isComposing || keyCode === COMPOSING) return;
    if (key === 'Escape') cancelReply();
    if (key !== 'Enter' || shiftKey) return;
    event.preventDefault();
    send();
  },
});
