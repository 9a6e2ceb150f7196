import { Numeric, Optional, Text, WebAddress } from '@contact-center/contract/fields';

/** A company's own OpenAI-compatible server. Each use stays off until its model is named. */
export class OwnModelSettings {
  @Optional() @WebAddress() MODEL_URL?: string;
  @Optional() @Text({ max: 500 }) MODEL_API_KEY?: string;
  @Optional() @Text({ max: 200 }) MODEL_CHAT?: string;
  @Optional() @Text({ max: 200 }) MODEL_EMBEDDINGS?: string;
  @Numeric({ min: 100, max: 14_000 }) MODEL_TIMEOUT_MS = 12_000;
}
