import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useMessages } from '@/hooks/useMessages';
import { commonMessages } from '@/locales/common';
import { IconButton, type Action } from './Button';
import { Chip } from './Chip';
import { Icon, type IconName } from './Icon';
import { Text, type TypeChoice } from './Text';

interface Props extends Pick<TypeChoice, 'face'> {
  icon: IconName;
  title: string;
  body?: string;
  action?: Action;
  onDismiss?: () => void;
}

export function Banner({ icon, title, body, face, action, onDismiss }: Props): ReactElement {
  const t = useMessages(commonMessages);
  return (
    <View
      role="alert"
      aria-live="polite"
      className="flex-row items-center gap-3 rounded-card border border-caution bg-raised py-2 pl-4 pr-2"
    >
      <Icon name={icon} tone="caution" />
      <View className="flex-1 flex-row flex-wrap items-center gap-2">
        <View className="shrink grow basis-40">
          <Text bold tone="caution" face={face}>
            {title}
          </Text>
          {body ? (
            <Text variant="secondary" tone="soft" face={face}>
              {body}
            </Text>
          ) : null}
        </View>
        {action && <Chip {...action} />}
      </View>
      {onDismiss && <IconButton icon="close" label={t('close')} onPress={onDismiss} />}
    </View>
  );
}
