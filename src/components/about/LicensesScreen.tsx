import { useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { Divider, ListRow, Screen, Sheet, Text, usePageStyle } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { licensesMessages } from '@/locales/licenses';
import licenseIndex from '../../../assets/generated/licenses.json';

type LicensedPackage = (typeof licenseIndex.packages)[number];

/** License files are hard-wrapped at 80 columns, which is wider than a phone. */
function unwrapLines(text: string): string {
  return text.replace(/(\S)[ \t]*\r?\n[ \t]*(?=\S)/g, '$1 ');
}

export function LicensesScreen(): ReactElement {
  const t = useMessages(licensesMessages);
  const pageStyle = usePageStyle();
  const [selectedPackage, setSelectedPackage] = useState<LicensedPackage>();
  return (
    <Screen title={t('title')} scroll={false}>
      <FlatList
        data={licenseIndex.packages}
        keyExtractor={({ name }) => name}
        contentContainerStyle={pageStyle}
        windowSize={5}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          <Text variant="secondary" tone="soft" className="px-4 pb-2">
            {t('intro')}
          </Text>
        }
        renderItem={({ item }) => (
          <ListRow
            label={item.name}
            detail={item.license}
            onPress={() => setSelectedPackage(item)}
          />
        )}
      />
      {selectedPackage && (
        <Sheet
          title={selectedPackage.name}
          face="sans"
          onClose={() => setSelectedPackage(undefined)}
        >
          <Text variant="secondary" tone="soft" face="system">
            {unwrapLines(licenseIndex.texts[selectedPackage.textIndex]) ||
              t('noText', { license: selectedPackage.license })}
          </Text>
        </Sheet>
      )}
    </Screen>
  );
}
