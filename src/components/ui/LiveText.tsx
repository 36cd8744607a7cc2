import { useIsFocused } from 'expo-router';
import { useEffect, useRef, type ReactElement } from 'react';
import { AccessibilityInfo, Text, type TextProps } from 'react-native';

/** Implements `aria-live` for a string child, which React Native's Text ignores on phones. */
export function LiveText(props: TextProps): ReactElement {
  const { children, role } = props;
  const isAnnouncedOnMount = role === 'alert' || role === 'status';
  const previousText = useRef(isAnnouncedOnMount ? '' : children);
  const isScreenFocused = useIsFocused();

  useEffect(() => {
    const hasChanged = children !== previousText.current;
    if (isScreenFocused && hasChanged && typeof children === 'string' && children !== '') {
      AccessibilityInfo.announceForAccessibility(children);
    }
    previousText.current = children;
  }, [children, isScreenFocused]);

  return <Text {...props} />;
}
