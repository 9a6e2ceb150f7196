import { defineTexts } from '@/i18n';

export const { useT, t } = defineTexts(
  'attachments',
  {
    attach: 'Attach',
    photo: 'Photo or video',
    camera: 'Take a photo',
    file: 'File',
    tooLarge: '{{name}} is larger than 25 MB',
    empty: '{{name}} is empty',
    tooMany: 'A message takes at most {{max}} files',
    cameraDenied: 'Allow the camera in your settings to take a photo',
    play: 'Play {{name}}',
    pause: 'Pause {{name}}',
    open: 'Open',
    uploading: 'Uploading {{percent}}%',
  },
  {
    attach: '添加附件',
    photo: '照片或视频',
    camera: '拍照',
    file: '文件',
    tooLarge: '{{name}} 超过 25 MB',
    empty: '{{name}} 是空文件',
    tooMany: '一条消息最多 {{max}} 个文件',
    cameraDenied: '请在设置中允许使用相机',
    play: '播放 {{name}}',
    pause: '暂停 {{name}}',
    open: '打开',
    uploading: '已上传 {{percent}}%',
  },
);
