import { useEffect, useRef, type ReactElement } from 'react';
import { AccessibilityInfo, Text, type TextProps } from 'react-native';

/** Implements `aria-live` for a string child, which React Native's Text ignores on phones. */
export function LiveText(props: TextProps): ReactElement {
  const { children, role } = props;
  const isAnnouncedOnMount = role === 'alert' || role === 'status';
  const previousText = useRef(isAnnouncedOnMount ? '' : children);

  useEffect(() => {
    if (typeof children === 'string' && children !== '' && children !== previousText.current) {
      AccessibilityInfo.announceForAccessibility(children);
    }
    previousText.current = children;
  }, [children]);

  return <Text {...props} />;
}
