import { Contact, requestPermissionsAsync } from 'expo-contacts';
import { readDeviceContacts } from './device-contacts';

jest.mock('expo-contacts', () => ({
  ContactField: {},
  Contact: { getAllDetails: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));
const permit = (granted: boolean) =>
  jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted } as any);

it('gives one entry for each number', async () => {
  permit(true);
  jest.mocked(Contact.getAllDetails).mockResolvedValue([
    { fullName: 'Ana Lima', phones: [{ number: '415 555 0123' }, { number: '415 555 0124' }, {}] },
    { fullName: 'No Phone', phones: [] },
  ] as any);
  expect(await readDeviceContacts()).toEqual([
    { number: '415 555 0123', name: 'Ana Lima', company: null },
    { number: '415 555 0124', name: 'Ana Lima', company: null },
  ]);
});

it('gives nothing without permission', async () => {
  permit(false);
  expect(await readDeviceContacts()).toBeNull();
});
