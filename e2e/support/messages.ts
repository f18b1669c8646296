import type { Account } from './api';

/** Creates a message, passes it to `run`, and deletes it afterwards if it still exists. */
export async function runWithMessage(
  advisor: Account,
  fields: object,
  run: (message: { id: string; title: string }) => Promise<void>,
) {
  const message = await advisor.request('POST', '/advisor-messages', {
    title: 'Thank-you notes',
    body: 'Send one the same day.',
    topic: 'manners',
    ...fields,
  });
  try {
    await run(message);
  } finally {
    await deleteMessages(advisor, [message.id]);
  }
}

export async function deleteMessages(advisor: Account, ids: string[]) {
  for (const path of ids.map((id) => `/advisor-messages/${id}`)) {
    // The test may have deleted the message already.
    const draft = await advisor.request('PATCH', path, { status: 'draft' }).catch(() => null);
    if (draft) await advisor.request('DELETE', path);
  }
}
