import { Image } from 'react-native';

import iconSource from '../../assets/icon.png';

const CORNER_RADIUS_RATIO = 0.225;

export function AppIcon({ size }: { size: number }) {
  const style = { width: size, height: size, borderRadius: size * CORNER_RADIUS_RATIO };
  return <Image aria-hidden source={iconSource} style={style} />;
}
