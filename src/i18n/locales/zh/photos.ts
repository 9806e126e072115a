import type { Catalog } from '../../messages';

export const photos: Catalog['photos'] = {
  title: '照片',
  takePhoto: '拍照',
  choosePhotos: '选择照片',
  cameraDenied: 'Pinroute 没有相机权限。请在设备设置中开启，或选择已有照片。',
  cameraFailed: '无法打开相机。',
  libraryFailed: '无法打开相册，请重试。',
  addFailed: { other: '有 %{count} 张照片未能添加。' },
  limitReached: '每条活动最多可添加 %{max} 张照片。',
  position: '照片 %{number}/%{total}',
  positionWithStatus: '照片 %{number}/%{total}：%{status}',
  previous: '上一张',
  next: '下一张',
  zoom: '放大或缩小',
  delete: '删除照片',
  deleted: '照片已删除',
  status: {
    waiting: { title: '等待上传', message: '照片已保存在此设备上，上传后团队即可看到。' },
    failed: { title: '上传失败', message: '服务器未接受这张照片，它仍保存在此设备上。' },
    notUploaded: { title: '尚未上传', message: '添加照片的设备恢复联网后，照片会显示在这里。' },
    notDownloaded: { title: '尚未下载', message: '此设备联网且存储空间充足时会自动下载。' },
    missing: { title: '不在备份中', message: '创建备份时，这张照片尚未下载。' },
  },
};
