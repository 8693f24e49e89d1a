import type { ReactElement } from 'react';

import { IconRowList } from '@/src/components/ui/IconRowList';
import { Panel } from '@/src/components/ui/Panel';
import { colors } from '@/src/theme/colors';

const PRIVACY_STATEMENTS = [
  {
    icon: 'lock-closed',
    title: 'Everything stays on this phone',
    description: 'No account, no server and no analytics. Nothing leaves unless you share it.',
  },
  {
    icon: 'images',
    title: "We can't browse your photos",
    description: 'CourtCoil gets only the clip you pick, and adds only the videos you export.',
  },
  {
    icon: 'cloud-offline',
    title: "Videos aren't backed up",
    description: 'Deleting the app deletes your sessions, so export the ones you want to keep.',
  },
] as const;

export function PrivacyPanel(): ReactElement {
  return (
    <Panel>
      <IconRowList rows={PRIVACY_STATEMENTS} color={colors.success} />
    </Panel>
  );
}
