import Feather from '@expo/vector-icons/Feather';
import type { ComponentProps, ReactElement } from 'react';

import type { ColorName } from '../constants/colors';
import { useTheme } from '../hooks/useTheme';

export type IconName = ComponentProps<typeof Feather>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon. The control or text beside it carries the meaning. */
export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Feather aria-hidden name={name} size={size} color={colors[color]} />;
}
