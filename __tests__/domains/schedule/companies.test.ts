import { listCompanyProgress, suggestCompanies } from '@/domains/schedule/companies';
import { getFutureInstant } from '@testing/factories';
import { buildEntries, buildItem } from '@testing/scheduleFactories';

function buildCompanyItem(hoursAhead: number, overrides = {}) {
  return buildItem({ company: 'Aoba Bank', startsAt: getFutureInstant(hoursAhead), ...overrides });
}

function listProgress(...items) {
  return listCompanyProgress(buildEntries({ items }), Date.now());
}

test('spellings that differ in width, case or spacing are one company', () => {
  const companies = listProgress(
    buildCompanyItem(1),
    buildCompanyItem(2, { company: 'ＡＯＢＡ　ｂａｎｋ' }),
  );

  expect(companies.map(({ name }) => name)).toEqual(['Aoba Bank']);
});

test('the stage reached is the kind of the latest completed step', () => {
  const [company] = listProgress(
    buildCompanyItem(-72, { kind: 'briefing' }),
    buildCompanyItem(-48, { kind: 'aptitude_test' }),
    buildCompanyItem(-24, { kind: 'other' }),
    buildCompanyItem(24, { kind: 'interview' }),
  );

  expect(company.stageReached).toBe('aptitude_test');
});

test('a completed step of kind "other" starts a company without reaching a stage', () => {
  const [company] = listProgress(buildCompanyItem(-24, { kind: 'other' }));

  expect(company).toMatchObject({ isStarted: true, stageReached: undefined });
});

test('a briefing after an offer leaves the stage at offer', () => {
  const [company] = listProgress(
    buildCompanyItem(-48, { kind: 'offer' }),
    buildCompanyItem(-24, { kind: 'briefing' }),
  );

  expect(company.stageReached).toBe('offer');
});

test('an overdue deadline is still the next step', () => {
  const deadline = buildCompanyItem(-24, { isDeadline: true });

  const [company] = listProgress(deadline, buildCompanyItem(24));

  expect(company.nextStep.item).toBe(deadline);
});

test('companies are ordered by their next step', () => {
  const companies = listProgress(
    buildCompanyItem(-24, { company: 'Finished' }),
    buildCompanyItem(-48, { company: 'Later' }),
    buildCompanyItem(48, { company: 'Later' }),
    buildCompanyItem(24, { company: 'Sooner' }),
  );

  expect(companies.map(({ name }) => name)).toEqual(['Sooner', 'Later', 'Finished']);
});

test('suggestions contain the typed text', () => {
  const entries = buildEntries({
    items: [buildCompanyItem(1), buildCompanyItem(2, { company: 'Minato Foods' })],
  });

  expect(suggestCompanies(entries, 'food')).toEqual(['Minato Foods']);
});
