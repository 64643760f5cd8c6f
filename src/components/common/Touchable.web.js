import { View } from 'react-native';
import { opacities } from '../../theme';

const MAX_CLICK_DISTANCE = 16;
const DATA_SET = { touchable: '' };

document.head.appendChild(document.createElement('style')).textContent = `
  [data-touchable] { cursor: pointer; touch-action: manipulation; }
  [data-touchable]:active { opacity: ${opacities.pressed}; }`;

let pointerDownEvent = null;
document.addEventListener('pointerdown', (event) => (pointerDownEvent = event), { capture: true });

/** A swipe area captures the mouse, so a drag in or into one ends with a click. `detail` is 0 without a pointer. */
const isMouseDrag = ({ detail, clientX, clientY }) =>
  detail > 0 &&
  pointerDownEvent?.pointerType === 'mouse' &&
  Math.hypot(clientX - pointerDownEvent.clientX, clientY - pointerDownEvent.clientY) > MAX_CLICK_DISTANCE;

/** A control whose pressed state is CSS. A Pressable would render again at each hover, focus, press and release. */
export default function Touchable({ role = 'button', disabled, onPress, onPressIn, ...viewProps }) {
  function handleClick(event) {
    if (!isMouseDrag(event)) onPress(event);
  }

  // Content prerendered by `onPressIn` is hidden but focusable, so Tab could reach it after a mouse press.
  function handlePointerDown(event) {
    if (event.pointerType !== 'mouse') onPressIn?.(event);
  }

  // The button role renders a <button>, which turns these keys into a click itself.
  function handleKeyDown(event) {
    if (role === 'button' || (event.key !== ' ' && event.key !== 'Enter')) return;
    event.preventDefault();
    if (!event.repeat) onPress(event);
  }

  if (disabled) return <View role={role} aria-disabled {...viewProps} />;
  return (
    <View
      role={role}
      tabIndex={0}
      dataSet={DATA_SET}
      onPointerDown={handlePointerDown}
      onClick={handleClick}
      onKeyDown={handleKeyDown}
      {...viewProps}
    />
  );
}
