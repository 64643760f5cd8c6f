export const moveFocus = (element) => element.focus({ preventScroll: true });
