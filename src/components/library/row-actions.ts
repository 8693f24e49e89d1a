import { colors } from '@/src/theme/colors';

/** Each action is available by swipe, by long press and as an accessibility action. */
export const ROW_ACTIONS = {
  rename: { label: 'Rename', icon: 'pencil', color: colors.trend },
  delete: { label: 'Delete', icon: 'trash', color: colors.error },
} as const;

export type RowActionName = keyof typeof ROW_ACTIONS;

export const ROW_ACTION_NAMES: readonly RowActionName[] = ['rename', 'delete'];
