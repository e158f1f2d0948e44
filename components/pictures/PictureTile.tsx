import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { InterfacePictureName } from '@/constants/interfacePictures';

import { InterfacePicture } from './InterfacePicture';

interface PictureTileProps {
  name: InterfacePictureName;
  size: number;
  backgroundColor: string;
  borderRadius: number;
}

const PICTURE_SIZE_RATIO = 0.66;

export function PictureTile({
  name,
  size,
  backgroundColor,
  borderRadius,
}: PictureTileProps): ReactElement {
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor, borderRadius }]}>
      <InterfacePicture name={name} size={Math.round(size * PICTURE_SIZE_RATIO)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
