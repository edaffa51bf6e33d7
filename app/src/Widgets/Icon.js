import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import { memo } from 'react';
import { usePalette } from '../Theme/theme.js';

// Always decoration: the words beside it, or its button's label, are read out.
export const Icon = memo(({ color = 'text', size = 20, ...props }) => (
  <Ionicons aria-hidden color={usePalette()[color]} size={size} {...props} />
));
