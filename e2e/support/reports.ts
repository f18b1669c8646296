import { randomInt } from 'node:crypto';

import { type Account, type Api, DEMO_EMAILS } from './api';

export const REPORT_MESSAGE =
  'Say the conclusion first, then one example. Start before you feel ready.';

export function createOfferHolder(api: Api) {
  return api.createStudent({ role: 'offer_holder' });
}

export function createCompanyCategory() {
  return `Company ${randomInt(100_000, 1_000_000)}`;
}

export function submitReport(writer: Account, overrides: object = {}) {
  return writer.request('POST', '/reports', {
    status: 'submitted',
    industry: 'it',
    companyCategory: createCompanyCategory(),
    gradYear: new Date().getFullYear(),
    message: REPORT_MESSAGE,
    steps: [{ kind: 'interview', date: '2024-04-09', place: 'Online', action: 'First interview' }],
    ...overrides,
  });
}

export async function publishReport(api: Api, writer: Account, overrides: object = {}) {
  const { id } = await submitReport(writer, overrides);
  const staff = await api.signIn(DEMO_EMAILS.staff);
  return staff.request('POST', `/reports/${id}/approve`);
}
