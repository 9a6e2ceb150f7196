import { Optional, Text } from '@contact-center/contract/fields';

/** Names the company's own builds of the phone app, which passkeys must be tied to. */
export class PhoneAppSettings {
  /** Team id and bundle id, such as `ABCDE12345.com.example.contactcenter`. */
  @Optional() @Text({ max: 200 }) IOS_APP_ID?: string;
  @Optional() @Text({ max: 200 }) ANDROID_PACKAGE?: string;
  /** SHA-256 fingerprints of the signing certificates, separated by commas. */
  @Text({ max: 2000, allowEmpty: true }) ANDROID_CERT_FINGERPRINTS = '';

  get fingerprints(): string[] {
    return this.ANDROID_CERT_FINGERPRINTS.toUpperCase()
      .split(/[\s,]+/)
      .filter(Boolean);
  }

  /** The origins that Android reports for those builds. */
  get androidOrigins(): string[] {
    return this.fingerprints.map((fingerprint) => {
      const hash = Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url');
      return `android:apk-key-hash:${hash}`;
    });
  }
}
