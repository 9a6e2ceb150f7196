import { defineTexts } from '@/i18n';

export const { useT } = defineTexts(
  'widgetSettings',
  {
    webTitle: 'Put the chat on your site',
    embedCode: 'Embed code',
    embedHint: 'Paste it into every page, before the closing body tag.',
    chatPage: 'Chat page',
    openPage: 'Open the chat page',
    appTitle: 'Put the chat in your app',
    appHint: 'Your developers give these to the chat client.',
    server: 'Server address',
    channelId: 'Channel ID',
    client: 'Chat client',
  },
  {
    webTitle: '把聊天放到你的网站上',
    embedCode: '嵌入代码',
    embedHint: '粘贴到每个页面的 body 结束标签之前。',
    chatPage: '聊天页面',
    openPage: '打开聊天页面',
    appTitle: '把聊天放到你的应用中',
    appHint: '请把以下信息交给开发人员，用于配置聊天客户端。',
    server: '服务器地址',
    channelId: '渠道 ID',
    client: '聊天客户端',
  },
);
