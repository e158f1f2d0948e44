import type { ReactElement } from 'react';

import { usePictureXml } from '@/context/PicturesContext';

import type { FigureProps } from '../types';
import { AnnotatedPicture } from './AnnotatedPicture';

export function Diagram({ figure }: FigureProps<'diagram'>): ReactElement {
  const xml = usePictureXml(figure.picture);
  return <AnnotatedPicture figure={figure} xml={xml} />;
}
