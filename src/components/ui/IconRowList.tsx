import type { ReactElement } from 'react';

import { IconRow, type IconRowProps } from './IconRow';

interface IconRowListProps {
  rows: readonly Pick<IconRowProps, 'icon' | 'title' | 'description'>[];
  /** A `#RRGGBB` colour for the icons. */
  color?: string;
}

export function IconRowList({ rows, color }: IconRowListProps): ReactElement {
  return (
    <>
      {rows.map((row, index) => (
        <IconRow key={row.title} {...row} color={color} hasSeparator={index > 0} />
      ))}
    </>
  );
}
