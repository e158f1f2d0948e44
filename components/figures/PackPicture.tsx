import type { ReactElement } from 'react';

import { SvgPicture } from '@/components/pictures/SvgPicture';
import { usePictureXml } from '@/context/PicturesContext';

interface PackPictureProps {
  id: string;
  size: number;
}

/** A square picture of the enclosing `PicturesProvider`. Its parent carries the label. */
export function PackPicture({ id, size }: PackPictureProps): ReactElement | null {
  const xml = usePictureXml(id);
  return xml === undefined ? null : <SvgPicture xml={xml} size={size} />;
}
