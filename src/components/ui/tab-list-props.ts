import { Platform, type ViewProps } from 'react-native';

/** The props of a view that contains tabs. iOS has an accessibility trait for `tabbar`, but none for `tablist`. */
export const TAB_LIST_PROPS: ViewProps = {
  accessibilityRole: Platform.OS === 'ios' ? 'tabbar' : 'tablist',
  // View flattening would otherwise mount the tabs outside this view.
  collapsable: false,
};
