export const METRIC_NAMES = [
  'kneeL',
  'kneeR',
  'elbowL',
  'elbowR',
  'torsoLean',
  'stanceRatio',
  'wristSpeedL',
  'wristSpeedR',
  'shoulderLineAngle',
  'hipLineAngle',
  'torsoLen',
] as const;
export type MetricName = (typeof METRIC_NAMES)[number];

/** Angles in degrees, wrist speeds in pixels per second of real time, `torsoLen` in pixels. */
export type Metrics = Record<MetricName, number | null>;
export type MetricMedians = Metrics;

export const COMPONENT_NAMES = ['turn', 'legDrive', 'bodyLed', 'handSpeed', 'trophyTilt', 'reach'] as const;
export type ComponentName = (typeof COMPONENT_NAMES)[number];

/** Scores from 0 to 100. Only a serve has `trophyTilt` and `reach`. */
export interface ComponentScores {
  turn: number | null;
  legDrive: number | null;
  bodyLed: number | null;
  handSpeed: number | null;
  trophyTilt?: number | null;
  reach?: number | null;
}
export type ComponentMedians = Required<ComponentScores>;

export const ARMS = ['left', 'right'] as const;
export type Arm = (typeof ARMS)[number];

export const HANDED_HINTS = ['auto', ...ARMS] as const;
export type HandedHint = (typeof HANDED_HINTS)[number];

export const SWING_TYPES = ['groundstroke', 'serve'] as const;
export type SwingType = (typeof SWING_TYPES)[number];

export const BODY_PARTS = ['shoulders', 'hips', 'hittingWrist', 'legs'] as const;
export type BodyPart = (typeof BODY_PARTS)[number];

export interface KeyNumbers {
  peakSpeedTorsoPerSec: number | null;
  turnDeg: number | null;
  minKneeDeg: number | null;
  finishDeg: number | null;
}

/** The inputs of the scoring curves that are not key numbers. The serve inputs are null for a groundstroke. */
export interface SwingMeasurements {
  kneeExtensionDeg: number | null;
  trunkShare: number | null;
  trophyTiltDeg: number | null;
  reachTorso: number | null;
}

/** Times are integer milliseconds on the video's timeline, also in a slow-motion clip. */
export interface Swing {
  id: string;
  sessionId: string;
  /** Zero-based position in the session. */
  index: number;
  startMs: number;
  peakMs: number;
  endMs: number;
  hittingArm: Arm;
  type: SwingType;
  trackedFraction: number;
  graded: boolean;
  score: number | null;
  components: ComponentScores;
  keyNumbers: KeyNumbers;
  measurements: SwingMeasurements;
  /** The body parts whose tracking left the swing ungraded. Empty for a graded swing. */
  untrackedBodyParts: BodyPart[];
  /** True when the player marked the detection as "Not a swing". */
  excluded: boolean;
}

export interface CoachingItem {
  kind: 'strength' | 'focus';
  component: ComponentName;
  text: string;
}

export const SLOW_MOTION_FACTORS = [1, 2, 4, 8, 16] as const;
export type SlowMotionFactor = (typeof SLOW_MOTION_FACTORS)[number];

/** A detection that the player marked as "Not a swing". */
export interface Exclusion {
  peakMs: number;
  /** The factor with which it was detected. */
  slowMotionFactor: SlowMotionFactor;
}

/** What the player stated about a session. Stored apart from derived values, so it survives re-grading. */
export interface Corrections {
  /** Video time divided by real time, or null until the player sets it. */
  slowMotionFactor: SlowMotionFactor | null;
  exclusions: Exclusion[];
}

export const NO_CORRECTIONS: Corrections = { slowMotionFactor: null, exclusions: [] };

/** The derived values that lists, Overview and Compare show without reading swings or samples. */
export interface SessionSummary {
  medianScore: number | null;
  medians: MetricMedians;
  componentMedians: ComponentMedians;
  keyNumberMedians: KeyNumbers;
  /** Neither count includes excluded swings. */
  swingCount: number;
  gradedSwingCount: number;
  coaching: CoachingItem[];
  /** The factor that grading used: 1 until the player sets one. */
  slowMotionFactor: SlowMotionFactor;
  /** True when the motion is swing-sized but slow, and the player has set no factor. Nothing is graded then. */
  slowMotionSuspected: boolean;
}
