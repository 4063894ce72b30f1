import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

import { holdField } from '@/test/support/editorDriver';
import { renderApp } from '@/test/support/renderApp';

const LANDSCAPE_SIZE = { width: 844, height: 390 };

test('every Svg has an integer size, which native code does not truncate', async () => {
  await renderApp();
  const lengths = screen
    .UNSAFE_getAllByType(Svg)
    .flatMap(({ props }) => [props.width, props.height]);
  expect(lengths.filter((length) => !Number.isInteger(length))).toEqual([]);
});

test('text that shrinks to fit has no fixed line height', async () => {
  await renderApp();
  const { adjustsFontSizeToFit, style } = screen.getByText('Advance').props;
  expect(adjustsFontSizeToFit).toBe(true);
  expect(StyleSheet.flatten(style).lineHeight).toBeUndefined();
});

test('a prompt drops its title and keeps its input mounted above a landscape keyboard', async () => {
  await renderApp(undefined, LANDSCAPE_SIZE);
  await holdField('BPM');
  const input = screen.getByLabelText(/^BPM, /);
  fireEvent(screen.getByTestId('sheet-frame'), 'layout', {
    nativeEvent: { layout: { ...LANDSCAPE_SIZE, height: 140 } },
  });
  expect(screen.queryByText('Tempo')).toBeNull();
  expect(screen.getByLabelText(/^BPM, /)).toBe(input);
});
