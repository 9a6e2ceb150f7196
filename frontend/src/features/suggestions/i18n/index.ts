import { defineTexts, translateRefusals } from '@/i18n';

export const { useT } = defineTexts(
  'suggestions',
  {
    suggestions: 'Suggested replies',
    bot_answer: 'Bot answer',
    saved_reply: 'Saved reply',
    past_reply: 'Past reply',
    fillBlanks: 'Fill in each {{blank}} before you send.',
    tools: 'Writing tools',
    draft: 'Draft a reply',
    summary: 'Summarise',
    translateTheirs: "Translate the customer's messages",
    translateMine: "Translate my text into the customer's language",
    clearer: 'Make it clearer',
    friendlier: 'Make it friendlier',
    formal: 'Make it more formal',
    shorter: 'Make it shorter',
    byModel: "Written by your company's model. Check it before you rely on it.",
    builtIn: 'The model gave no usable text, so this is the best built-in suggestion.',
    use: 'Put in the reply box',
  },
  {
    suggestions: '建议回复',
    bot_answer: '机器人答案',
    saved_reply: '快捷回复',
    past_reply: '历史回复',
    fillBlanks: '发送前请填写每个 {{blank}}。',
    tools: '写作工具',
    draft: '起草回复',
    summary: '生成摘要',
    translateTheirs: '翻译客户的消息',
    translateMine: '把我的文字译成客户的语言',
    clearer: '改得更清楚',
    friendlier: '改得更亲切',
    formal: '改得更正式',
    shorter: '改得更简短',
    byModel: '由公司自己的模型生成，使用前请核对。',
    builtIn: '模型没有给出可用的文字，这是最合适的内置建议。',
    use: '填入回复框',
  },
);

translateRefusals({
  model_off: '此服务器没有配置语言模型',
  model_unavailable: '语言模型没有给出可用的文字，请重试或自行撰写',
});
