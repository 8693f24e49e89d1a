import { useEffect, useState, type ReactElement } from 'react';
import { Text } from 'react-native';

import { IconRow } from '@/src/components/ui/IconRow';
import { Panel } from '@/src/components/ui/Panel';
import { formatByteCount } from '@/src/format/byte-count';
import { formatCount, MISSING_VALUE } from '@/src/format/numbers';
import { useLibraryStore } from '@/src/hooks/use-stores';
import { useServices } from '@/src/services/services-context';
import { SESSIONS_DIRECTORY } from '@/src/storage/storage-layout';
import { colors } from '@/src/theme/colors';
import { textStyles } from '@/src/theme/typography';

type StorageUsage = { status: 'loading' | 'failed' } | { status: 'ready'; byteCount: number };

const DESCRIPTIONS: Record<StorageUsage['status'], string> = {
  loading: 'Measuring the space used…',
  failed: "Couldn't measure the space used. Reopen Settings to try again.",
  ready: 'Delete sessions in the Library to free up space.',
};

export function StoragePanel(): ReactElement {
  const { fileStorage } = useServices();
  const sessionCount = useLibraryStore((state) => state.sessions.length);
  const [usage, setUsage] = useState<StorageUsage>({ status: 'loading' });

  useEffect(() => {
    fileStorage.getByteCount(SESSIONS_DIRECTORY).then(
      (byteCount) => setUsage({ status: 'ready', byteCount }),
      () => setUsage({ status: 'failed' }),
    );
  }, [fileStorage]);

  return (
    <Panel testID="storage-panel">
      <IconRow
        icon="pie-chart"
        color={colors.trend}
        title={formatCount(sessionCount, 'session')}
        description={DESCRIPTIONS[usage.status]}
      >
        <Text style={textStyles.numberSmall}>
          {usage.status === 'ready' ? formatByteCount(usage.byteCount) : MISSING_VALUE}
        </Text>
      </IconRow>
    </Panel>
  );
}
