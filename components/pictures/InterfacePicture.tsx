import type { ReactElement } from 'react';

import interfacePictures from '@/assets/generated/interfacePictures.json';
import type { InterfacePictureName } from '@/constants/interfacePictures';

import { SvgPicture } from './SvgPicture';

interface InterfacePictureProps {
  name: InterfacePictureName;
  size: number;
}

export function InterfacePicture({ name, size }: InterfacePictureProps): ReactElement {
  return <SvgPicture xml={interfacePictures[name]} size={size} isDecorative />;
}
