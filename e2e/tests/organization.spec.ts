import { readEntry } from '../../frontend/src/features/organization/audit/read-entry';
import { apiClient } from '../support/company';
import { checkScreen, expect, test } from '../support/fixtures';

test('acceptance check 2: an employee is invited into Sales', async ({ company, open }) => {
  const page = await open(company.admin, '/organization');
  const form = page.getByRole('dialog');
  await page.getByRole('button', { name: 'Add department' }).click();
  await form.getByLabel('Name').fill('Sales');
  await form.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Invite' }).click();
  await form.getByLabel('Name').fill('Bruno Lima');
  await form.getByLabel('E-mail').fill(`bruno@${company.code}.example`);
  await form.getByLabel('Department').selectOption({ label: 'Sales' });
  await form.getByRole('button', { name: 'Invite' }).click();
  await expect(form).toBeHidden();
  await expect(page.getByText('Invitation sent')).toBeVisible();

  const bruno = page.getByRole('group', { name: 'Sales' }).getByRole('button', { name: /Bruno/ });
  await expect(bruno).toHaveText(/Agent.*IM on.*Voice on/);
  await checkScreen(page, 'organization');

  await page.getByRole('button', { name: 'Actions for Sales' }).click();
  await page.getByRole('button', { name: 'Delete' }).click();
  await page.getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('Move its employees out first')).toBeVisible();
});

test('an employee is edited, disabled and enabled @phone', async ({ company, open }) => {
  await company.hire({ name: 'Bruno Lima' });
  const page = await open(company.admin, '/organization');
  const bruno = page.getByRole('button', { name: /Bruno/ });
  await bruno.click();
  await page.getByLabel('Role').selectOption({ label: 'Supervisor' });
  await page.getByRole('switch', { name: 'Voice' }).click();
  await checkScreen(page, 'employee');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(bruno).toHaveText(/Supervisor.*IM on.*Voice off/);

  await bruno.click();
  await page.getByRole('button', { name: 'Disable' }).click();
  await page
    .getByRole('dialog', { name: 'Disable Bruno Lima?' })
    .getByRole('button', { name: 'Disable' })
    .click();
  await expect(bruno).toContainText('Disabled');
  await bruno.click();
  await page.getByRole('button', { name: 'Enable' }).click();
  await expect(bruno).toContainText('IM on');
});

test('edits to the settings outlast leaving, are saved, and are logged in words @desktop', async ({
  company,
  open,
}) => {
  const page = await open(company.admin, '/organization?tab=settings');
  const name = page.getByLabel('Company name');
  await name.fill('Mistake');
  await page.getByRole('button', { name: 'Discard' }).click();
  await expect(name).toHaveValue('Test Company');

  await name.fill('Aurora');
  await page.getByRole('switch', { name: 'Voice for everyone' }).click();
  await page.getByRole('tab', { name: 'People' }).click();
  await expect(page.getByText('Your changes are not saved yet')).toBeVisible();
  await page.goto('/organization?tab=settings');
  await expect(name).toHaveValue('Aurora');
  await expect(page.getByText('Not saved yet')).toBeVisible();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('banner')).toContainText('Aurora');
  await checkScreen(page, 'organization-settings');
  expect(await company.admin.get('/organization')).toMatchObject({
    imEnabled: true,
    voiceEnabled: false,
  });
  await expect(page.getByText('Not saved yet')).toBeHidden();
  expect(await page.evaluate(() => Object.keys(localStorage).join())).not.toContain('settings:');

  await page.getByRole('tab', { name: 'Audit log' }).click();
  await expect(page.getByText('Test Admin changed the company settings')).toBeVisible();
  await expect(page.getByText('name, voice: off')).toBeVisible();
});

test('an agent is not shown Organisation @phone', async ({ company, open }) => {
  const page = await open(await company.hire(), '/me');
  await expect(page.getByRole('button', { name: 'SMS' })).toBeVisible();
  await expect(page.getByRole('button', { name: /Organisation|Agent monitor/ })).toHaveCount(0);
  await page.goto('/organization');
  await expect(page.getByText('Your role cannot open this page')).toBeVisible();
});

test('verification is rejected with a reason, then approved @phone', async ({ company, open }) => {
  const me = await open(await company.hire(), '/me');
  const review = async (verdict: string, reason: string) => {
    await me.getByRole('button', { name: 'Verify' }).click();
    await me.getByLabel('Real name').fill('Bruno Lima');
    await me.getByLabel('ID number').fill('X12345678');
    await me.getByRole('button', { name: 'Submit for review' }).click();
    await expect(me.getByText('In review')).toBeVisible();
    await expect(me.getByText('X12345678')).toBeHidden();

    const admin = await open(company.admin, '/organization');
    await admin
      .getByRole('button', { name: /Agent 1/ })
      .filter({ hasNotText: 'IM on' })
      .click();
    await expect(admin.getByText('X12345678')).toBeVisible();
    await admin.getByLabel('Reason').fill(reason);
    await checkScreen(admin, 'verification-review');
    await admin.getByRole('button', { name: verdict }).click();
    await expect(admin.getByText('Verifications to review')).toBeHidden();
    expect(await admin.evaluate(() => JSON.stringify(localStorage))).not.toContain('X12345678');
    await me.reload();
  };

  await review('Reject', 'The number has expired');
  await expect(me.getByText('The number has expired')).toBeVisible();
  await checkScreen(me, 'me-rejected');
  await review('Approve', '');
  await expect(me.getByText('Verified', { exact: true })).toBeVisible();
});

test('the audit log has words for every route that it records @desktop', async ({ server }) => {
  const { paths } = await apiClient(server).get('/openapi.json');
  const isRecorded = (path: string) =>
    path.endsWith('export') ||
    (!/\/(test|try|preview|simulat)/.test(path) &&
      Object.entries(paths[path]).some(
        ([method, route]) => method !== 'get' && route['x-access'] === 'admin',
      ));
  const subjects = Object.keys(paths)
    .filter(isRecorded)
    .map((path) => path.slice('/api'.length).replace('{id}', crypto.randomUUID()));
  expect(subjects).toContain('/departments');
  expect(subjects.filter((subject) => !readEntry({ subject, detail: '' }).what)).toEqual([]);
});
