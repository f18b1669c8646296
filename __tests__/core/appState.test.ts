import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { watchAppState } from '@/core/appState';

test('a return to the foreground before watching starts is reported', () => {
  focusManager.setFocused(false);
  AppState.currentState = 'active';

  const stopWatching = watchAppState();

  expect(focusManager.isFocused()).toBe(true);
  stopWatching();
});
