import { View } from 'react-native';
import { opacities } from '../../theme';

const MAX_CLICK_DISTANCE = 16;
const DATA_SET = { touchable: '' };

document.head.appendChild(document.createElement('style')).textContent = `
  [data-touchable] { cursor: pointer; touch-action: manipulation; }
  [data-touchable]:active { opacity: ${opacities.pressed}; }`;

let pointerDownX = 0;

function recordPointerPosition({ clientX }) {
  pointerDownX = clientX;
}

/** A control whose pressed state is CSS. A Pressable would render again at each hover, focus, press and release. */
export default function Touchable({ role = 'button', disabled, onPress, ...viewProps }) {
  // A swipe made with a mouse ends with a click on the control where it began. `detail` is 0 without a pointer.
  function handleClick(event) {
    if (!event.detail || Math.abs(event.clientX - pointerDownX) <= MAX_CLICK_DISTANCE) onPress(event);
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
      onPointerDown={recordPointerPosition}
      onClick={handleClick}
      onKeyDown={handleKeyDown}
      {...viewProps}
    />
  );
}
