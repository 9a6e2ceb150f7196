import type { Timestamp } from './api';
import { AnyObject, Email, Text, Uuid } from './fields';
import { CompanyCode, NewOrganization, type Employee, type Organization } from './organization';

export const ACCOUNT_DISABLED_MESSAGE = 'Account disabled, contact your admin';

export interface Me extends Employee {
  organization: Organization;
}

export interface SignedIn {
  token: string;
  me: Me;
}

export class SetupInput extends NewOrganization {
  /** From the link that the server printed. */
  @Text({ max: 100 }) setupToken!: string;
}

export interface SetupState {
  needed: boolean;
}

export class AccountName {
  @CompanyCode() companyCode!: string;
  @Email() email!: string;
}

export class CodeProof extends AccountName {
  @Text({
    max: 20,
    normalize: (text) => text.replace(/[\s-]/g, ''),
    format: { pattern: /^\d{6}$/, code: 'emailCode', message: 'Enter the six digits' },
  })
  code!: string;
}

/** A sign-in link, which the sample company prints. */
export class LinkProof {
  @Text({ max: 100 }) linkToken!: string;
}

export interface PasskeyChallenge<Options = object> {
  challengeId: string;
  /** WebAuthn options in their JSON form. */
  options: Options;
}

export class PasskeyProof {
  @Uuid() challengeId!: string;
  /** The authenticator's answer in WebAuthn's JSON form. */
  @AnyObject() credential!: object;
}

export class NewPasskey extends PasskeyProof {
  @Text({ max: 80 }) name!: string;
}

export interface Passkey {
  id: string;
  name: string;
  createdAt: Timestamp;
  lastUsedAt: Timestamp | null;
}

export interface SignedInDevice {
  id: string;
  userAgent: string;
  current: boolean;
  createdAt: Timestamp;
  lastUsedAt: Timestamp;
}
