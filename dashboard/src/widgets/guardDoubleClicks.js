// The rest of a double click neither presses a submit button again, nor another
// control that has come under the pointer, such as the next row's button.
export const guardDoubleClicks = () => {
  let firstPressed;
  const guard = event => {
    const control = event.target.closest('a, button');
    if (event.detail <= 1) {
      firstPressed = control;
    } else if (
      control &&
      (control !== firstPressed || control.matches('[type=submit]'))
    ) {
      event.preventDefault();
      event.stopPropagation();
    }
  };
  document.addEventListener('click', guard, { capture: true });
};
