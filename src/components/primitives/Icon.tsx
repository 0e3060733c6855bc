import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import { useTheme } from 'styled-components/native';

import { getToneColor, type Tone } from '../../theme/themes';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** Overrides `tone`. */
  color?: string;
}

/** A decorative glyph. The enclosing control supplies the accessibility label. */
export function Icon({ name, size = 24, tone = 'primary', color }: IconProps) {
  const theme = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? getToneColor(theme, tone)}
    />
  );
}

/** Narrows a stored name. A backup can contain a name that this icon font lacks. */
export function toIconName(name: string): IconName {
  return isIconName(name) ? name : 'shape';
}

function isIconName(name: string): name is IconName {
  return Object.hasOwn(glyphMap, name);
}
