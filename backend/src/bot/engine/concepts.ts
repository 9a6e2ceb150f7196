import { fold } from './words';

/**
 * Everyday words that mean the same to a help desk (model-written). They let "parcel" find an
 * entry whose examples only say "package", and join forms that share no stem.
 */
const GROUPS = `
refund refunds refunded reimburse reimbursed reimbursement repay 退款 退钱 退费
delivery deliveries deliver delivered shipping ship ships shipped shipment dispatch dispatched postage 配送 发货 送货 快递 物流
package packages parcel parcels 包裹
price prices pricing cost costs 价格 价钱 售价 费用
fee fees charge charges charged surcharge commission 手续费 收费
buy buying bought purchase purchased purchases purchasing 购买 买
pay paying paid payment payments 付款 支付 付钱
cancel cancelled canceled cancelling canceling cancellation terminate abort 取消 撤销
delete deleted remove removed erase clear 删除 删掉 移除 清除 去掉
change changed changing modify edit update alter amend adjust switch 修改 更改 更换 改
broken broke break damaged damage faulty defective cracked 损坏 坏 故障
problem problems issue issues trouble error errors 问题 错误
declined decline rejected refused denied 拒绝
fail failed failing fails failure unsuccessful 失败
lost lose losing misplaced missing 丢失 丢
stolen stole steal theft robbed
wrong incorrect mistake mistaken
password passwords passcode pwd 密码
login logon signin 登录 登陆
register registration signup enroll enrol 注册
invoice invoices receipt receipts 发票 收据
discount discounts coupon coupons voucher vouchers promo promotion 优惠 折扣
booking bookings book booked reserve reserved reservation reservations appointment appointments 预订 预约 预定
arrive arrived arrives arriving arrival
receive received receiving 收到
send sent sending 发送
late delayed delay overdue 延迟
fast faster quick quickly express expedite expedited urgent urgently asap
shop shops store stores branch outlet 门店 商店
location located locate 位置 地址
item items product products goods merchandise 商品 产品
phone phones mobile cellphone smartphone telephone cell 手机 电话
email emails mail 邮件 邮箱
app apps application 应用
money cash funds
abroad overseas international internationally foreign 国外 海外 国际
verify verified verifying verification confirm confirmation validate
block blocked freeze frozen lock locked
unblock unfreeze unlock
start begin activate enable 打开 开启
stop disable deactivate 关闭 关掉 停止
increase raise higher 提高 增加 调高
decrease reduce lower 降低 减少 调低
twice double duplicate duplicated
forgot forget forgotten 忘记 忘
fix repair repaired mend 维修 修理
warranty guarantee 保修 质保
find search 查找 查询 搜索 查看 查
show display 显示
create make made 创建 新建
add put include 添加 加入
child children kid kids son daughter 孩子 儿童
car cars vehicle auto automobile 汽车
holiday holidays vacation vacations 假期
song songs music tune tunes 歌曲 音乐 歌
film films movie movies 电影
photo photos picture pictures image images 照片 图片
big large bigger larger
small smaller little
`;

const CONCEPTS = new Map(
  GROUPS.trim()
    .split('\n')
    .flatMap((line) => {
      const words = fold(line).split(' ');
      return words.map((word) => [word, words[0] ?? word] as const);
    }),
);

/** Cutting words short joins their endings in any language, with no stemmer to choose. */
const STEM_LENGTH = 5;

export function conceptOf(word: string): string {
  const known = CONCEPTS.get(word) ?? word;
  return (known.length > 3 ? known.replace(/(?<!s)s$/, '') : known).slice(0, STEM_LENGTH);
}
