import {
  IconOutline,
  type OutlineGlyphMapType,
} from '@ant-design/icons-react-native';
import type {FC} from 'react';
import {useTheme, type ColorName} from '../../helpers/theme';

export type IconName = OutlineGlyphMapType;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control that holds the icon carries the label. */
export const Icon: FC<IconProps> = ({name, size = 20, color = 'text'}) => (
  <IconOutline
    name={name}
    size={size}
    color={useTheme().colors[color]}
    allowFontScaling={false}
    aria-hidden
  />
);
