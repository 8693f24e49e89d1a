import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { FilmingTipsPanel } from '@/src/components/capture/FilmingTipsPanel';
import { AboutPanel } from '@/src/components/settings/AboutPanel';
import { HittingArmPanel } from '@/src/components/settings/HittingArmPanel';
import { PrivacyPanel } from '@/src/components/settings/PrivacyPanel';
import { SettingsPage } from '@/src/components/settings/SettingsPage';
import { StoragePanel } from '@/src/components/settings/StoragePanel';
import { ActionCard } from '@/src/components/ui/ActionCard';
import { SectionLabel } from '@/src/components/ui/SectionLabel';

export default function SettingsScreen(): ReactElement {
  return (
    <SettingsPage title="Settings" testID="settings-screen">
      <AboutPanel />
      <SectionLabel>Hitting arm</SectionLabel>
      <HittingArmPanel />
      <SectionLabel>Scores</SectionLabel>
      <ActionCard
        icon="speedometer"
        title="How scoring works"
        description="What it takes to reach 100"
        onPress={() => router.navigate('/settings/scoring')}
      />
      <SectionLabel>Filming tips</SectionLabel>
      <FilmingTipsPanel />
      <SectionLabel>Privacy</SectionLabel>
      <PrivacyPanel />
      <SectionLabel>Storage used</SectionLabel>
      <StoragePanel />
    </SettingsPage>
  );
}
