import type { Catalog } from '../../messages';

export const permissions: Catalog['permissions'] = {
  location: 'Pinroute 会在地图上显示你的位置、查找附近的联系人，并以此作为路线起点。',
  contacts: 'Pinroute 会导入你选择的联系人，且仅在你写回时才会修改通讯录。',
  camera: 'Pinroute 使用相机拍摄照片，供你添加到拜访或备注中。',
  photos: 'Pinroute 会将你选择的照片添加到拜访或备注中。',
};
