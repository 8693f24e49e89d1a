import type { ReactElement } from 'react';

import { ActionButton } from '@/src/components/ui/ActionButton';

import { useCaptureOptions } from './use-capture-options';

/** The Record and Import buttons of an `EmptyState`. */
export function CaptureActions(): ReactElement {
  const captureOptions = useCaptureOptions();
  return (
    <>
      {captureOptions.map(({ id, icon, title, startCapture }, index) => (
        <ActionButton
          key={id}
          label={`${title} a clip`}
          icon={icon}
          variant={index === 0 ? 'main' : 'neutral'}
          onPress={startCapture}
        />
      ))}
    </>
  );
}
