import type { ReactElement } from 'react';

import { IconRowList } from '@/src/components/ui/IconRowList';
import { Panel } from '@/src/components/ui/Panel';

import { FILMING_TIPS } from './filming-tips';

export function FilmingTipsPanel(): ReactElement {
  return (
    <Panel testID="filming-tips">
      <IconRowList rows={FILMING_TIPS} />
    </Panel>
  );
}
