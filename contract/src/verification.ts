import type { Timestamp } from './api';
import { Flag, Nullable, Text } from './fields';
import type { VerificationStatus } from './organization';

export interface Verification {
  status: VerificationStatus;
  realName: string | null;
  /** All but its last characters are masked. */
  idNumber: string | null;
  reason: string | null;
}

/** What a reviewer sees, with the whole ID number. */
export interface PendingVerification {
  employeeId: string;
  name: string;
  email: string;
  realName: string;
  idNumber: string;
  submittedAt: Timestamp;
}

export class VerificationRequest {
  @Text({ max: 120 }) realName!: string;
  @Text({
    max: 40,
    format: {
      pattern: /^[\p{L}\p{N}][\p{L}\p{N} ./()-]{4,}$/u,
      code: 'idNumber',
      message: 'Enter the whole ID number',
    },
  })
  idNumber!: string;
}

export class VerificationVerdict {
  @Flag() approved!: boolean;
  /** Needed for a rejection. */
  @Nullable() @Text({ max: 500 }) reason?: string | null;
}
