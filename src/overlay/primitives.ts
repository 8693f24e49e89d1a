// Positions are fractions of the upright frame's width (x) and height (y), with the origin at the top left.
// Stroke widths, radii and font sizes are fractions of the frame's short side.
// Colours are `#RRGGBB` or `#RRGGBBAA`.

/** Drawn with round caps. */
export interface LinePrimitive {
  kind: 'line';
  x1: number;
  y1: number;
  x2: number;
  y2: number;
  strokeWidth: number;
  color: string;
}

export interface CirclePrimitive {
  kind: 'circle';
  x: number;
  y: number;
  radius: number;
  color: string;
}

/** `width` and `height` are fractions of the frame's width and height. */
export interface RectanglePrimitive {
  kind: 'rectangle';
  x: number;
  y: number;
  width: number;
  height: number;
  cornerRadius: number;
  color: string;
}

/** Bold and left-aligned, with its baseline at `y`. */
export interface TextPrimitive {
  kind: 'text';
  x: number;
  y: number;
  fontSize: number;
  text: string;
  color: string;
}

export type Primitive = LinePrimitive | CirclePrimitive | RectanglePrimitive | TextPrimitive;

/** The overlay of one frame, in drawing order. */
export type DisplayList = Primitive[];

/** A display list and the half-open interval of video time in which it is drawn. */
export interface TimedDisplayList {
  startMs: number;
  endMs: number;
  primitives: DisplayList;
}
