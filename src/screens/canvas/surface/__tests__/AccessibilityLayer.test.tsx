import { fireEvent, render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { createFamilyMap } from '../../../../../dev/samples/sampleMaps';
import { fixedWidthMeasurer } from '../../../../../dev/testing/fixedWidthMeasurer';
import { buildScene } from '../../../../diagram/buildScene';
import { AccessibilityLayer } from '../accessibility/AccessibilityLayer';

const map = createFamilyMap();
const SIZE = { width: 1000, height: 900 };

function renderLayer(viewport = { x: 0, y: 0, zoom: 1 }) {
  const onTap = jest.fn();
  render(
    <AccessibilityLayer
      state={map}
      scene={buildScene(map, fixedWidthMeasurer)}
      selection={null}
      viewport={viewport}
      onTap={onTap}
      {...SIZE}
    />,
  );
  return onTap;
}

function listFrames() {
  return screen
    .getAllByRole('button')
    .map(({ props }) => StyleSheet.flatten(props.style));
}

test('every system, connection and note, and the centre, is a button', () => {
  renderLayer();
  expect(listFrames()).toHaveLength(
    1 + map.nodes.length + map.connections.length + map.annotations.length,
  );
});

test.each([
  'Alvarez family, centre. Members: Rosa, 41; Mateo, 14; Lucía, 8. 9 connections',
  'Asthma clinic, Healthcare. 1 connection. Has notes',
  'Connection: Housing office. Stressful, no energy flow, rare contact. Label: rent arrears',
  'Connection: Carmen and St Anne’s parish. Strong, energy flows both ways, weekly contact',
  'Note: Rosa wants day shifts before September.',
])('a screen reader hears "%s"', name => {
  renderLayer();
  expect(screen.getByRole('button', { name })).toBeTruthy();
});

test.each(['accessibilityTap', 'accessibilityAction'])(
  '%s taps the element',
  eventName => {
    const onTap = renderLayer();
    fireEvent(
      screen.getByRole('button', { name: /^Grandma Inés, / }),
      eventName,
    );
    expect(onTap.mock.calls).toEqual([
      [
        { kind: 'node', id: 'grandma' },
        { x: 0, y: -328 },
      ],
    ]);
  },
);

test('a button covers its system', () => {
  renderLayer({ x: 0, y: -300, zoom: 2 });
  const { style } = screen.getByRole('button', {
    name: /^Grandma Inés, /,
  }).props;
  expect(StyleSheet.flatten(style)).toMatchObject({
    left: 380,
    top: 274,
    width: 240,
    height: 240,
  });
});

test('buttons are at least 44 pt at the smallest zoom', () => {
  renderLayer({ x: 0, y: 0, zoom: 0.25 });
  expect(
    listFrames().filter(({ width, height }) => Math.min(width, height) < 44),
  ).toEqual([]);
});

test('the buttons of off-screen elements stay inside the view', () => {
  renderLayer({ x: 5000, y: -5000, zoom: 4 });
  const outsideFrames = listFrames().filter(
    ({ left, top, width, height }) =>
      left < 0 ||
      top < 0 ||
      left + width > SIZE.width ||
      top + height > SIZE.height,
  );
  expect(outsideFrames).toEqual([]);
});
