import { SMS_REASONS } from '@contact-center/contract/sms';
import { useDeliveryReason } from '@/features/channels/i18n/delivery';
import { defineTexts } from '@/i18n';

const { useT } = defineTexts('smsReasons', SMS_REASONS, {
  invalid: '不是有效的电话号码',
  duplicate: '此号码已在本批次中',
  empty: '填入变量后内容为空',
  optedOut: '此号码已回复 STOP 退订',
  dailyCap: '今日挂机短信已达上限',
});

const KEYS = Object.keys(SMS_REASONS) as (keyof typeof SMS_REASONS)[];

/** Translates why an SMS did not go, be the reason ours or the carrier's. */
export function useSmsReason(): (sentence: string) => string {
  const t = useT();
  const deliveryReason = useDeliveryReason();
  return (sentence) => {
    const key = KEYS.find((one) => SMS_REASONS[one] === sentence);
    return key ? t(key) : deliveryReason(sentence);
  };
}
