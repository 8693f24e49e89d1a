import { findLowestComponent } from '@/src/analysis/coaching';
import {
  COMPONENT_NAMES,
  type ComponentMedians,
  type ComponentName,
  type SessionSummary,
} from '@/src/analysis/types';
import { COMPONENT_BADGES } from '@/src/components/score/badges';
import type { IconName } from '@/src/components/ui/icon-name';
import { COMPONENT_LABELS } from '@/src/format/swings';
import { colors } from '@/src/theme/colors';

export interface CardHighlight {
  label: string;
  title: string;
  text: string;
  icon: IconName;
  color: string;
}

const FILMING_HIGHLIGHT: CardHighlight = {
  label: 'Next time',
  title: 'Film from the side',
  text: 'A few full swings in good light, with your whole body in frame, will earn a score.',
  icon: 'videocam',
  color: colors.warning,
};

const VIDEO_SPEED_HIGHLIGHT: CardHighlight = {
  label: 'Next step',
  title: 'Set the video speed',
  text: 'This clip looks like slow motion. Choose its speed in the session to get a score.',
  icon: 'speedometer',
  color: colors.warning,
};

/** Returns the top strength and the top focus. The highest or lowest component replaces an absent one. */
export function buildCardHighlights({
  coaching,
  componentMedians,
  slowMotionSuspected,
}: SessionSummary): CardHighlight[] {
  if (slowMotionSuspected) return [VIDEO_SPEED_HIGHLIGHT];
  const lowestComponent = findLowestComponent(componentMedians);
  if (lowestComponent === null) return [FILMING_HIGHLIGHT];

  const strength = coaching.find(({ kind }) => kind === 'strength');
  const focus = coaching.find(({ kind }) => kind === 'focus');
  return [
    {
      ...describeComponent(strength?.component ?? findHighestComponent(componentMedians)),
      label: strength ? 'Top strength' : 'Best so far',
      text: strength?.text ?? 'The highest-scoring part of your swing, and the one to build on.',
      color: colors.success,
    },
    {
      ...describeComponent(focus?.component ?? lowestComponent),
      label: focus ? 'Top focus' : 'Next step',
      text: focus?.text ?? 'Nothing stands out as a weakness. This part has the most room to grow.',
      color: colors.warning,
    },
  ];
}

function describeComponent(name: ComponentName): Pick<CardHighlight, 'title' | 'icon'> {
  return { title: COMPONENT_LABELS[name], icon: COMPONENT_BADGES[name].icon };
}

/** A tie gives the last component, whereas `findLowestComponent` gives the first. */
function findHighestComponent(medians: ComponentMedians): ComponentName {
  return COMPONENT_NAMES.reduce((highestName, name) =>
    (medians[name] ?? -Infinity) >= (medians[highestName] ?? -Infinity) ? name : highestName,
  );
}
