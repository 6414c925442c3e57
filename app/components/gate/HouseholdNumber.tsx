import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Field } from '@/components/form/Field';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useSnapshot } from '@/hooks/use-snapshot';
import { services } from '@/services/device/services';
import { showFailure, showToast } from '@/stores/toast-store';

/** What the server's operator finds a household by. */
export function HouseholdNumber(): ReactNode {
  const { t } = useTranslation();
  const id = useSnapshot(({ household }) => household.id);

  function copy(): void {
    services()
      .system.copy(id)
      .then(() => showToast(t('common.copied')), showFailure);
  }

  return (
    <Field label={t('settings.paywall.number')} hint={t('settings.paywall.numberHint')}>
      <View style={styles.line}>
        <Text selectable variant="control" style={styles.number}>
          {id}
        </Text>
        <IconButton icon="content-copy" tone="accent" label={t('common.copy')} onPress={copy} />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', marginVertical: -8 },
  number: { flexShrink: 1 },
});
