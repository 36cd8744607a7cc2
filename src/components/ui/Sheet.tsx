import { useIsFocused } from 'expo-router';
import { useEffect, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZES } from '@/constants/tokens';
import { useMessages } from '@/hooks/useMessages';
import { commonMessages } from '@/locales/common';
import { noteOpenSheet } from '@/stores/openSheets';
import { IconButton } from './Button';
import { SlideUpView } from './motion';
import { Text, type TypeChoice } from './Text';

interface Props extends Pick<TypeChoice, 'face'> {
  title: string;
  onClose: () => void;
  /** False when the content brings its own list; the sheet is then as tall as it can be. */
  scroll?: boolean;
  /** Stays in view under the content. */
  footer?: ReactNode;
}

/** Open for as long as it is mounted. */
export function Sheet(props: PropsWithChildren<Props>): ReactElement {
  const { title, face, onClose, scroll = true, footer, children } = props;
  const t = useMessages(commonMessages);
  const insets = useSafeAreaInsets();
  // A notification or link can push another screen while the sheet is open.
  const isScreenFocused = useIsFocused();

  useEffect(() => noteOpenSheet(), []);

  return (
    <Modal
      visible={isScreenFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View className="flex-1 items-center justify-end" style={{ paddingTop: insets.top + 24 }}>
          <SlideUpView
            style={[
              { zIndex: 1, width: '100%', maxWidth: SIZES.content },
              { flexShrink: 1, flexGrow: scroll ? 0 : 1 },
            ]}
          >
            <View
              className="shrink grow rounded-t-sheet border border-b-0 border-line bg-raised"
              style={{ paddingBottom: insets.bottom }}
            >
              <View className="mt-2 h-1 w-9 self-center rounded-full bg-edge" />
              <View className="flex-row items-center gap-2 py-1 pl-5 pr-2">
                <Text
                  role="heading"
                  aria-level={2}
                  variant="heading"
                  face={face}
                  className="flex-1"
                >
                  {title}
                </Text>
                <IconButton icon="close" label={t('close')} onPress={onClose} />
              </View>
              {scroll ? (
                <ScrollView
                  tabIndex={0}
                  keyboardShouldPersistTaps="handled"
                  contentContainerClassName="gap-3 px-4 pb-4"
                >
                  {children}
                </ScrollView>
              ) : (
                <View className="flex-1">{children}</View>
              )}
              {footer ? <View className="gap-2 px-4 pb-4 pt-1">{footer}</View> : null}
            </View>
          </SlideUpView>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onClose}
            className="absolute inset-0 bg-scrim"
          />
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
