/** Space presses any control. React Native for Web gives that to buttons only. */
export const keyProps = ({ role = 'button', disabled, onPress }) =>
  role !== 'button' && {
    onKeyDown(event) {
      if (event.key !== ' ') return;
      event.preventDefault();
      if (!disabled && !event.repeat) onPress();
    },
  };
