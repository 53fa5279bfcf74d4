import type { BottomTabBarButtonProps } from '@react-navigation/bottom-tabs';
import Tappable from '../components/common/Tappable';

/** The library's own button would escape the guard against double taps. */
export default function TabButton(props: BottomTabBarButtonProps) {
  return (
    <Tappable
      role={props.role}
      aria-label={props['aria-label']}
      aria-selected={props['aria-selected']}
      accessibilityLargeContentTitle={props.accessibilityLargeContentTitle}
      accessibilityShowsLargeContentViewer
      onPress={props.onPress}
      style={props.style}
    >
      {props.children}
    </Tappable>
  );
}
