import { onlineManager } from '@tanstack/react-query';
import { act, renderRouter, screen } from 'expo-router/testing-library';

import { AppProviders } from '@/components/shell/AppProviders';
import { setCredentials } from '@/core/api/httpClient';
import { closeChangeQueue } from '@/core/sync/changeQueue';
import { queryClient } from '@/core/sync/queryClient';
import { hideToast } from '@/core/toast';
import { type User, useSessionStore } from '@/domains/session/store';

import { buildSession } from './factories';
import { createFakeApi } from './fakeApi';
import { createFakeDevice } from './fakeDevice';

const environment = { apiUrl: 'https://shirube.test', websiteUrl: 'https://career.test/' };

/** Drops everything that a killed process loses; storage and the fakes remain. */
function resetMemoryState() {
  queryClient.clear();
  closeChangeQueue();
  setCredentials(null);
  hideToast();
  onlineManager.setOnline(true);
  useSessionStore.setState({ session: null, notice: null });
}

/** Runs timers and promises; `renderRouter` turns on fake timers. */
export async function advanceTime(milliseconds = 100) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** The whole app on a fake phone and a fake API, signed in as `user`, or signed out for null. */
export function createTestApp(user: Partial<User> | null = {}) {
  const session = buildSession(user ?? {});
  const device = createFakeDevice();
  const api = createFakeApi(session);
  if (user) void device.secureStorage.setItem('session.v1', JSON.stringify(session));

  async function launch(initialUrl = '/') {
    resetMemoryState();
    renderRouter('src/app', {
      initialUrl,
      wrapper: ({ children }) => (
        <AppProviders device={device} environment={environment}>
          {children}
        </AppProviders>
      ),
    });
    // The first pass restores storage and mounts the routes; the second answers their requests.
    await advanceTime();
    await advanceTime();
  }

  async function restart(initialUrl?: string) {
    screen.unmount();
    await launch(initialUrl);
  }

  return { session, device, api, launch, restart };
}
