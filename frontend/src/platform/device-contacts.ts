import { Contact, ContactField, requestPermissionsAsync } from 'expo-contacts';

export interface DeviceContact {
  number: string;
  name: string | null;
  company: string | null;
}

/** One entry for each phone number, or null if access is denied. The web has no such function. */
export const readDeviceContacts: (() => Promise<DeviceContact[] | null>) | undefined = async () => {
  if (!(await requestPermissionsAsync()).granted) return null;
  const fields = [ContactField.FULL_NAME, ContactField.COMPANY, ContactField.PHONES] as const;
  return (await Contact.getAllDetails(fields)).flatMap(({ fullName, company, phones }) =>
    phones.flatMap(({ number }) =>
      number ? [{ number, name: fullName ?? null, company: company ?? null }] : [],
    ),
  );
};
