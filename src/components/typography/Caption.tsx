import type { ComponentProps } from 'react';
import { Typography } from './Typography';

export function Caption(props: ComponentProps<typeof Typography>) {
  return <Typography variant="caption" color="secondary" {...props} />;
}
