export const readDeviceContacts = undefined;
