import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { dotted } from '@/components/almanac/phrases';
import {
  Button,
  Divider,
  EmptyState,
  Field,
  ListRow,
  Section,
  Separated,
  Sheet,
  Tap,
  Text,
} from '@/components/ui';
import { useAfterFirstPaint } from '@/hooks/useAfterFirstPaint';
import { useLayout } from '@/hooks/useLayout';
import { useMessages } from '@/hooks/useMessages';
import { useWording } from '@/hooks/useWording';
import { ACTIVITIES_BY_CATEGORY, ACTIVITY_CATEGORIES, commonFirst } from '@/lib/almanac';
import { activitiesFor, categoryOfPurpose, COMMON_PURPOSES, type Purpose } from '@/lib/finder';
import { datesMessages } from '@/locales/dates';
import { capitalised } from '@/locales/wording';
import { purposeHints, purposeName, searchPurposes } from './purposeWords';

interface Choosing {
  purpose?: Purpose;
  onChange: (purpose: Purpose) => void;
}

const GROUPS = [
  { name: 'common' as const, purposes: COMMON_PURPOSES },
  ...ACTIVITY_CATEGORIES.map((name) => ({
    name,
    purposes: commonFirst(ACTIVITIES_BY_CATEGORY[name]),
  })),
];

const TILE_WIDTH = { en: 140, chinese: 92 };

function Tiles({
  purposes,
  purpose,
  onChange,
}: Choosing & { purposes: readonly Purpose[] }): ReactElement {
  const w = useWording();
  const { contentWidth, scale } = useLayout();
  const tileWidth = TILE_WIDTH[w.language === 'en' ? 'en' : 'chinese'] * scale;
  const columns = Math.max(1, Math.floor(contentWidth / tileWidth));
  return (
    <View className="flex-row flex-wrap">
      {purposes.map((each) => {
        const on = each === purpose;
        const hints = purposeHints(each, w).slice(0, activitiesFor(each).length);
        return (
          <View key={each} className="p-1" style={{ width: `${100 / columns - 0.01}%` }}>
            <Tap
              role="radio"
              aria-checked={on}
              onPress={() => onChange(each)}
              className={`min-h-row grow justify-center rounded-cell border px-1 py-1.5 ${on ? 'border-accent bg-tint' : 'border-transparent bg-well'}`}
            >
              <Text
                variant={w.language === 'en' ? 'secondary' : 'heading'}
                tone={on ? 'accent' : 'text'}
                className="text-center"
              >
                {capitalised(purposeName(each, w))}
              </Text>
              {hints.length > 0 && (
                <Text variant="label" tone="soft" className="text-center">
                  {hints.join('、')}
                </Text>
              )}
            </Tap>
          </View>
        );
      })}
    </View>
  );
}

function Groups(choosing: Choosing): ReactElement {
  const t = useMessages(datesMessages);
  const w = useWording();
  const renderedGroups = useAfterFirstPaint() ? GROUPS : GROUPS.slice(0, 2);
  return (
    <View className="px-3">
      {renderedGroups.map(({ name, purposes }) => (
        <Section
          key={name}
          title={name === 'common' ? t('purpose.common') : w.names.category[name]}
        >
          <Tiles purposes={purposes} {...choosing} />
        </Section>
      ))}
    </View>
  );
}

function Matches({
  typed,
  onChange,
  onBrowse,
}: Choosing & { typed: string; onBrowse: () => void }): ReactElement {
  const t = useMessages(datesMessages);
  const w = useWording();
  const { purposes, ambiguous } = searchPurposes(typed);
  if (purposes.length === 0) {
    return (
      <View className="px-4">
        <EmptyState
          glyph={t('purpose.glyph')}
          title={t('purpose.none')}
          body={t('purpose.noneBody')}
        >
          <Button label={t('purpose.browse')} onPress={onBrowse} />
        </EmptyState>
      </View>
    );
  }
  return (
    <View className="px-1">
      {ambiguous && (
        <Text role="alert" aria-live="polite" bold tone="accent" className="px-4 py-2">
          {t('purpose.which')}
        </Text>
      )}
      <Separated by={<Divider />}>
        {purposes.map((purpose) => (
          <ListRow
            key={purpose}
            label={capitalised(purposeName(purpose, w))}
            detail={dotted(
              w.names.category[categoryOfPurpose(purpose)],
              purposeHints(purpose, w).join('、'),
            )}
            onPress={() => onChange(purpose)}
          />
        ))}
      </Separated>
    </View>
  );
}

interface Props extends Choosing {
  /** Given, the sheet also offers to choose nothing. */
  onClear?: () => void;
  onClose: () => void;
}

export function PurposeSheet({ purpose, onChange, onClear, onClose }: Props): ReactElement {
  const t = useMessages(datesMessages);
  const [typed, setTyped] = useState('');

  function choose(chosen?: Purpose): void {
    if (chosen) onChange(chosen);
    else onClear?.();
    onClose();
  }

  return (
    <Sheet
      title={t('purpose.title')}
      scroll={false}
      onClose={onClose}
      footer={
        onClear &&
        purpose && <Button kind="quiet" label={t('purpose.any')} onPress={() => choose()} />
      }
    >
      <View className="px-4 pb-2">
        <Field
          label={t('purpose.search')}
          placeholder={t('purpose.example')}
          value={typed}
          onChangeText={setTyped}
          enterKeyHint="search"
          autoCapitalize="none"
          clearButtonMode="while-editing"
        />
      </View>
      {/* Not a FlatList: this sheet mounts inside one, where a nested FlatList does not scroll on web. */}
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="pb-4">
        {typed.trim() === '' ? (
          <Groups purpose={purpose} onChange={choose} />
        ) : (
          <Matches typed={typed} onChange={choose} onBrowse={() => setTyped('')} />
        )}
      </ScrollView>
    </Sheet>
  );
}
