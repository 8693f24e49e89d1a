import type { ReactElement } from 'react';

import { IconRow } from '@/src/components/ui/IconRow';
import { Panel } from '@/src/components/ui/Panel';

import { FILMING_TIPS } from './filming-tips';

export function FilmingTipsPanel(): ReactElement {
  return (
    <Panel testID="filming-tips">
      {FILMING_TIPS.map((tip, index) => (
        <IconRow key={tip.title} {...tip} hasSeparator={index > 0} />
      ))}
    </Panel>
  );
}
