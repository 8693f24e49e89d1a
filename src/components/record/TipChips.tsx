import type { ReactElement } from 'react';

import { FILMING_TIPS } from '@/src/components/capture/filming-tips';
import { Chip } from '@/src/components/ui/Chip';

import { OVERLAY_PILL_STYLE } from './overlay-style';

export function TipChips(): ReactElement {
  return (
    <>
      {FILMING_TIPS.map(({ icon, title }) => (
        <Chip key={title} icon={icon} label={title} style={OVERLAY_PILL_STYLE} />
      ))}
    </>
  );
}
