import { render, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { memo } from 'react';
import { Text } from 'react-native';
import { checkProperty } from '../../../test/support/arbitraries';
import DoubleBuffer from './DoubleBuffer';

const renderedTexts = [];

const Label = memo(function Label({ text }) {
  renderedTexts.push(text);
  return <Text>{text}</Text>;
});

const createElement = ({ suffix = '', ...values }) => (
  <DoubleBuffer {...values} renderValue={(value) => <Label text={value + suffix} />} />
);

/** Updates the props, and returns the texts that this rendered. */
function updateProps(props) {
  renderedTexts.length = 0;
  screen.rerender(createElement(props));
  return [...renderedTexts];
}

test('after any sequence of props, exactly the current value is shown, with the current renderValue', () => {
  const valueArbitrary = fc.constantFrom('a', 'b', 'c');
  const propsArbitrary = fc.record({
    value: valueArbitrary,
    pendingValue: fc.option(valueArbitrary, { freq: 2 }),
    predictedValue: fc.option(valueArbitrary, { freq: 2 }),
    suffix: fc.constantFrom('1', '2'),
  });
  checkProperty(fc.array(propsArbitrary, { minLength: 8 }), (sequence) => {
    render(createElement(sequence[0]));
    for (const props of sequence) {
      updateProps(props);
      expect(screen.getByRole('text')).toHaveTextContent(props.value + props.suffix);
      expect(screen.getByRole('text')).toBeVisible();
    }
    screen.unmount();
  });
});

test('a value is rendered once when it is predicted, then pending, then shown', () => {
  render(createElement({ value: 'a' }));
  expect(updateProps({ value: 'a', predictedValue: 'b' })).toEqual(['b']);
  expect(updateProps({ value: 'a', predictedValue: 'b', pendingValue: 'b' })).toEqual([]);
  expect(updateProps({ value: 'b', predictedValue: 'b' })).toEqual([]);
});

test('an idle buffer is updated only when it becomes pending', () => {
  render(createElement({ value: 'a', predictedValue: 'b' }));
  expect(updateProps({ value: 'a', predictedValue: 'b', suffix: '2' })).toEqual(['a2']);
  expect(updateProps({ value: 'a', pendingValue: 'b', suffix: '2' })).toEqual(['b2']);
});
