import { checkScreen, expect, test } from '../support/fixtures';

const PHONE = '+14155550123';

test('acceptance check 3: a qualified lead is converted, once', async ({ company, open }) => {
  const page = await open(company.admin, '/customers?tab=leads');
  const form = page.getByRole('dialog');
  await expect(page.getByText('No leads yet')).toBeVisible();
  await page.getByRole('button', { name: 'Add lead' }).first().click();
  await form.getByLabel('Name').fill('Lena Berg');
  await form.getByLabel('Phone').fill(PHONE);
  await form.getByLabel('Stage').selectOption({ label: 'Qualified' });
  await form.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByTestId('contact-row')).toContainText('Qualified');
  await checkScreen(page, 'leads');
  await page.getByTestId('contact-row').click();
  const convert = page.getByRole('button', { name: 'Convert', exact: true });
  await expect(convert).toBeVisible();
  await checkScreen(page, 'lead');

  await convert.dblclick();
  await expect(page).toHaveURL(/\/customers\/[\w-]+$/);
  await expect(page.getByRole('heading', { name: 'Lena Berg' })).toBeVisible();
  expect(await company.admin.list('/customers')).toMatchObject([
    { name: 'Lena Berg', phone: PHONE },
  ]);

  await page.goBack();
  await expect(
    page.getByText('Converted', { exact: true }).filter({ visible: true }),
  ).toBeVisible();
  await expect(page.getByText('This lead is already converted')).toBeHidden();
  await expect(page.getByRole('button', { name: 'Open the customer' })).toBeVisible();
  await expect(convert).toBeHidden();
});

test('acceptance check 4: converting needs a phone or an e-mail @phone', async ({
  company,
  open,
}) => {
  const { id } = await company.admin.post('/leads', { name: 'Lena Berg' });
  const page = await open(company.admin, `/leads/${id}`);
  await page.getByRole('button', { name: 'Convert' }).click();

  await expect(page.getByText('Add a phone or an e-mail first')).toBeVisible();
  expect(await company.admin.list('/customers')).toEqual([]);
  expect((await company.admin.get(`/leads/${id}`)).stage).toBe('new');
});

test('acceptance check 5: one of four leads converted is 25%', async ({ company, open }) => {
  const page = await open(company.admin, '/customers?tab=leads');
  const rate = page.getByRole('group', { name: 'Conversion rate' });
  await page.getByRole('button', { name: 'Lead stats' }).click();
  await expect(rate).toContainText('—');

  const leads = await Promise.all(
    ['Website', 'Website', 'Referral', ''].map((source) =>
      company.admin.post('/leads', { name: 'Lead', phone: PHONE, source }),
    ),
  );
  await company.admin.post(`/leads/${leads[0].id}/convert`, {});
  await page.reload();
  await expect(page.getByRole('tab', { name: '30 days', selected: true })).toBeVisible();
  await expect(rate).toContainText('25%');
  await checkScreen(page, 'lead-stats');
});

test('a lead with a customer’s number can be linked to them @phone', async ({ company, open }) => {
  const known = await company.admin.post('/customers', { name: 'Maria Souza', phone: PHONE });
  const { id } = await company.admin.post('/leads', { name: 'M. Souza', phone: '415 555 0123' });
  const page = await open(company.admin, `/leads/${id}`);
  await page.getByRole('button', { name: 'Convert' }).click();
  await expect(page.getByText('This may already be a customer')).toBeVisible();
  await checkScreen(page, 'lead-match');
  await page.getByRole('button', { name: /Maria Souza/ }).click();

  await expect(page).toHaveURL(`/customers/${known.id}`);
  expect(await company.admin.list('/customers')).toHaveLength(1);
});

test('lead settings add a source and assign new leads @desktop', async ({ company, open }) => {
  const agent = await company.hire();
  const page = await open(company.admin, '/customers?tab=leads');
  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'Lead settings' }).click();
  await page.getByLabel('Sources').fill('Website\nTrade fair');
  await page.getByRole('switch', { name: 'Assign automatically' }).click();
  await checkScreen(page, 'lead-settings');
  await page.getByRole('button', { name: 'Save' }).click();

  await page.getByRole('button', { name: 'Add lead' }).first().click();
  await page.getByLabel('Name', { exact: true }).fill('Lena Berg');
  await page.getByLabel('Source', { exact: true }).selectOption('Trade fair');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByTestId('contact-row')).toBeVisible();
  expect(await company.admin.list('/leads')).toMatchObject([
    { source: 'Trade fair', ownerId: agent.id },
  ]);
});
