import { DELIVERY_REASONS, readDelivery } from '@contact-center/contract/delivery-reasons';
import { defineTexts } from '@/i18n';

const { useT } = defineTexts('deliveryReasons', DELIVERY_REASONS, {
  windowClosed: '此渠道的可回复时间已过',
  sendsUsedUp: '客户再次发言前，此渠道不允许继续回复',
  unreachable: '客户已屏蔽此账号，或无法通过此渠道联系',
  fileRefused: '此渠道不接受该文件',
  templateRefused: '渠道拒绝了该模板',
  refused: '渠道拒绝了该消息',
  bounced: '消息被退回',
  rateLimited: '渠道暂时不再接收消息',
  quotaUsedUp: '账号在服务商处的额度已用完',
  unavailable: '无法连接服务商',
  timedOut: '服务商没有应答，消息可能已送达，也可能没有',
  serverFault: '本服务器出错，详情见日志',
  credentials: '服务商不再接受此渠道的凭据',
  restricted: '服务商已限制此账号',
  unknownAccount: '收到一条消息，但其账号不属于任何渠道',
  channelOff: '此渠道已关闭',
  waitsForCustomer: '等待客户再次发言后送达',
});

/** Translates a message's `deliveryError` or `held`, keeping the provider's own words. */
export function useDeliveryReason(): (sentence: string) => string {
  const t = useT();
  return (sentence) => {
    const known = readDelivery(sentence);
    return known ? t(known.reason) + known.detail : sentence;
  };
}
