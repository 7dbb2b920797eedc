import { DeviceEventEmitter, Dimensions, Platform } from 'react-native';
import { createSoftKeyboard } from '../createSoftKeyboard';

const WINDOW_HEIGHT = Dimensions.get('window').height;

function createKeyboard(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  return createSoftKeyboard();
}

function emitKeyboardEvent(eventName, height, overlap = height) {
  DeviceEventEmitter.emit(eventName, {
    endCoordinates: { height, screenY: WINDOW_HEIGHT - overlap },
  });
}

test.each([
  ['a full-screen window', 400, 400],
  ['a window that ends above the bottom edge', 250, 250],
  ['a window that ends above the keyboard', -30, 0],
])('reports the covered height of %s on iOS', (_, overlap, expected) => {
  const keyboard = createKeyboard('ios');
  emitKeyboardEvent('keyboardWillShow', 400, overlap);
  expect(keyboard.height.getValue()).toBe(expected);
});

test('reports 0 for the negative height of a floating keyboard on Android', () => {
  const keyboard = createKeyboard('android');
  emitKeyboardEvent('keyboardDidShow', -24);
  expect(keyboard.height.getValue()).toBe(0);
});

test.each([
  ['ios', 'keyboardWillHide'],
  ['android', 'keyboardDidHide'],
])('returns to 0 on %s at %s', (platform, eventName) => {
  const keyboard = createKeyboard(platform);
  emitKeyboardEvent('keyboardDidShow', 300);
  expect(keyboard.height.getValue()).toBe(300);
  emitKeyboardEvent(eventName, 0);
  expect(keyboard.height.getValue()).toBe(0);
});
