import type { TestClient } from '../../testing/test-client';

export async function approvedTemplate(admin: TestClient, body = 'Hi {name} of {company}') {
  const { id } = await admin.post('/sms/templates', { name: 'Greeting', body });
  await admin.post(`/sms/templates/${id}/approve`);
  return id as string;
}

export const numbers = (count: number) =>
  Array.from({ length: count }, (_, index) => ({ number: `+${14155550000 + index}` }));
