import type { ComponentMedians, ComponentName } from './types';

export interface Drill {
  name: string;
  instructions: string;
  repetitions: string;
}

const DRILLS: Record<ComponentName, Drill> = {
  turn: {
    name: 'Shoulder to shoulder',
    instructions:
      'Take easy feeds with both hands on the racket until your front shoulder is under your chin. Hit, then hold the finish with the other shoulder under it.',
    repetitions: '3 sets of 10 balls',
  },
  legDrive: {
    name: 'Sit and lift',
    instructions:
      'On easy feeds, sit as if onto a high stool by the time the ball bounces. Say “sit” at the bounce and “lift” as you push up through the hit.',
    repetitions: '3 sets of 8 balls',
  },
  bodyLed: {
    name: 'Side throws',
    instructions:
      'Stand side-on to a wall with a football at your back hip. Throw it with both hands by turning hips first, then chest. Then hit five balls with the same feel.',
    repetitions: '3 sets of 6 throws',
  },
  handSpeed: {
    name: 'Find the swish',
    instructions:
      'Shadow swing with a loose grip until the loudest swish comes just ahead of your front hip. Then drop a ball and hit it with that same swing.',
    repetitions: '3 sets of 8 swings',
  },
  trophyTilt: {
    name: 'Toss and hold',
    instructions:
      'Toss and freeze in the trophy position, tossing arm straight up and hitting shoulder low. Catch the ball without lowering that arm. Serve every third toss.',
    repetitions: '3 sets of 9 tosses',
  },
  reach: {
    name: 'Fence reach',
    instructions:
      'Face the fence and find the highest spot your strings can touch. Toss, swing up slowly and trap the ball there. Then serve five from that height.',
    repetitions: '3 sets of 6 traps',
  },
};

/** Replacements for the components that both swing types score. */
const SERVE_DRILLS: Partial<Record<ComponentName, Drill>> = {
  legDrive: {
    name: 'Serve and land',
    instructions:
      'Bend both knees as your tossing arm rises, then jump up to the ball at half pace. Land on your front foot inside the baseline and hold your balance.',
    repetitions: '3 sets of 6 serves',
  },
  bodyLed: {
    name: 'High throws',
    instructions:
      'From your serve stance, throw a ball high over the net. Turn your hips, then your chest, and let the arm come last. Then serve five with the same feel.',
    repetitions: '3 sets of 6 throws',
  },
  handSpeed: {
    name: 'Sock serve',
    instructions:
      'Put two balls in a long sock and swing it through your serve without letting it go slack. Start slowly and make it fastest at the very top.',
    repetitions: '3 sets of 8 swings',
  },
};

/** Returns the drill for `component`. A session that has only serves gets a serve drill. */
export function selectDrill(component: ComponentName, medians: Pick<ComponentMedians, 'turn'>): Drill {
  // Only groundstrokes contribute to the median of `turn`.
  const hasGroundstrokes = medians.turn !== null;
  return hasGroundstrokes ? DRILLS[component] : (SERVE_DRILLS[component] ?? DRILLS[component]);
}
