import { COMPONENT_NAMES, type CoachingItem, type ComponentMedians, type ComponentName } from './types';

/** A component whose median is at least this is a strength. */
export const STRENGTH_THRESHOLD = 70;
/** A component whose median is below this is a focus item. */
export const FOCUS_THRESHOLD = 50;
const MAX_ITEMS_PER_KIND = 3;

export const NO_GRADED_SWINGS_MESSAGE =
  'Not enough clear tracking. Film from the side with your whole body in frame.';

export const COACHING_TEMPLATES: Record<ComponentName, Record<CoachingItem['kind'], string>> = {
  turn: {
    strength:
      'You turn your shoulders fully and unwind right through the shot. That is where easy power starts.',
    focus:
      'Turn more. Get side-on before the bounce, chin over your front shoulder, and finish with your chin over the other one.',
  },
  legDrive: {
    strength: 'You load your knees and push up through the shot, so your legs do their share of the work.',
    focus:
      'Use your legs. Sink into your knees as you take the racket back, then push the ground away as you swing.',
  },
  bodyLed: {
    strength: 'Your body leads and your arm follows, which keeps the swing smooth and repeatable.',
    focus:
      'Your arm is doing most of the work. Start the swing with your hips and chest, and let the arm come through after them.',
  },
  handSpeed: {
    strength: 'Your hand accelerates freely through the ball, giving you the speed for pace and spin.',
    focus:
      'Let the hand go. Loosen your grip, start smoothly and make the swing fastest as you meet the ball.',
  },
  trophyTilt: {
    strength: 'Your shoulders tilt well in the trophy position, ready to drive up at the ball.',
    focus:
      'Tilt more on the serve. Keep your tossing arm stretched up for longer and let your hitting shoulder drop below it.',
  },
  reach: {
    strength: 'You serve at full stretch, which gives you more margin over the net.',
    focus: 'Reach higher on the serve. Toss a little higher and go up to meet the ball with a long arm.',
  },
};

/** For the lowest component of a session without a focus item. It may score well, so these name no fault. */
const NEXT_STEP_TEMPLATES: Record<ComponentName, string> = {
  turn: 'Start your turn as soon as you read the ball, and keep your shoulders going all the way to the finish.',
  legDrive: 'Sit a little lower as you load, and time your push so that you are rising as you meet the ball.',
  bodyLed: 'Let your hips and chest start the swing a moment earlier, and keep your arm loose as it follows.',
  handSpeed:
    'Stay relaxed in the backswing and save your fastest moment for the ball, then keep swinging through it.',
  trophyTilt:
    'Hold your tossing arm up a beat longer, so that your shoulders stay tilted until you drive up.',
  reach: 'Keep your head up and meet the ball at the very top of your reach, before it has time to drop.',
};

export type Advice = Pick<CoachingItem, 'component' | 'text'>;

interface RankedComponent {
  component: ComponentName;
  median: number;
}

/** Returns the measured components in ascending order of median. */
function rankComponents(medians: ComponentMedians): RankedComponent[] {
  return COMPONENT_NAMES.flatMap((component) => {
    const median = medians[component];
    return median === null ? [] : [{ component, median }];
  }).sort((first, second) => first.median - second.median);
}

function createItems(kind: CoachingItem['kind'], components: RankedComponent[]): CoachingItem[] {
  return components
    .slice(0, MAX_ITEMS_PER_KIND)
    .map(({ component }) => ({ kind, component, text: COACHING_TEMPLATES[component][kind] }));
}

/** Returns the strengths, highest first, then the focus items, lowest first. */
export function buildCoaching(medians: ComponentMedians): CoachingItem[] {
  const components = rankComponents(medians);
  const strengths = components.filter(({ median }) => median >= STRENGTH_THRESHOLD).reverse();
  const weaknesses = components.filter(({ median }) => median < FOCUS_THRESHOLD);
  return [...createItems('strength', strengths), ...createItems('focus', weaknesses)];
}

/** Returns null when no component was measured. */
export function findLowestComponent(medians: ComponentMedians): ComponentName | null {
  return rankComponents(medians)[0]?.component ?? null;
}

/** Returns the advice for a session that has no focus item, or null when no component was measured. */
export function buildNextStep(medians: ComponentMedians): Advice | null {
  const component = findLowestComponent(medians);
  return component === null ? null : { component, text: NEXT_STEP_TEMPLATES[component] };
}
