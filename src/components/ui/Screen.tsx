import { router } from 'expo-router';
import type { PropsWithChildren, ReactElement, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZES } from '@/constants/tokens';
import { useMessages } from '@/hooks/useMessages';
import { commonMessages } from '@/locales/common';
import { Backdrop } from './Backdrop';
import { IconButton } from './Button';
import { useDockSpace } from './TabDock';
import { Text, type TypeChoice } from './Text';

/** Centres content, and keeps it to a readable width. */
export const COLUMN = 'w-full max-w-content self-center';

interface Props extends Pick<TypeChoice, 'face'> {
  /** Words, or a control such as a button that opens a picker. */
  title: ReactNode;
  /** A tab's root has no Back, and leaves room for the dock. */
  tab?: boolean;
  /** The faint dial in the corner; on by default for a tab's root. */
  dial?: boolean;
  titleSize?: TypeChoice['variant'];
  actions?: ReactNode;
  /** False when the content is its own list; give that list `usePageStyle()`. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** Stays in view under the content, above the keyboard. */
  footer?: ReactNode;
  onBack?: () => void;
}

/** A page opened by a link has nothing behind it but Today. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** The content style of a page's scroller: its column, and room for what floats over its end. */
export function usePageStyle(tab = false): ViewStyle {
  const { bottom } = useSafeAreaInsets();
  const dock = useDockSpace();
  return {
    width: '100%',
    maxWidth: SIZES.content,
    alignSelf: 'center',
    paddingHorizontal: SIZES.edge,
    paddingBottom: SIZES.edge + (tab ? dock : bottom),
  };
}

function Header({ title, titleSize, face, tab, actions, onBack = goBack }: Props): ReactElement {
  const t = useMessages(commonMessages);
  return (
    <View
      className={`${COLUMN} min-h-15 flex-row items-center py-2 pr-4 ${tab ? 'pl-5' : 'pl-1.5'}`}
    >
      {!tab && (
        <View className="self-start">
          <IconButton icon="chevron-back" label={t('back')} onPress={onBack} />
        </View>
      )}
      <View className="flex-1 flex-row flex-wrap items-center justify-end gap-x-2 gap-y-1">
        <View className="shrink grow items-start">
          {typeof title === 'string' ? (
            <Text
              role="heading"
              aria-level={1}
              variant={titleSize ?? (tab ? 'title' : 'header')}
              face={face}
              className="max-w-full"
            >
              {title}
            </Text>
          ) : (
            title
          )}
        </View>
        {actions ? <View className="max-w-full flex-row items-center gap-2">{actions}</View> : null}
      </View>
    </View>
  );
}

export function Screen({ children, ...props }: PropsWithChildren<Props>): ReactElement {
  const { tab, dial = tab, scroll = true, scrollRef, footer } = props;
  const { top } = useSafeAreaInsets();
  const page = usePageStyle(tab);
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1, paddingTop: top }}>
      <Backdrop dial={dial} />
      <Header {...props} />
      {scroll ? (
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[page, { gap: 8 }, footer ? { paddingBottom: 8 } : null]}
        >
          {children}
        </ScrollView>
      ) : (
        <View className="flex-1">{children}</View>
      )}
      {footer ? (
        <View className="gap-2 pt-2" style={page}>
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}
