// react-native-web gives the space bar to buttons alone.
const CHOICES = ['checkbox', 'radio', 'switch', 'tab'];

/** Props that make the space bar press a control. */
export const spaceKey = (role) =>
  CHOICES.includes(role) && {
    onKeyDown(event) {
      if (event.key !== ' ') return;
      event.preventDefault();
      if (!event.repeat) event.currentTarget.click();
    },
  };
