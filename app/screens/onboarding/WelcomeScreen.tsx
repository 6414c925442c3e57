import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { WelcomePicture } from '@/components/onboarding/WelcomePicture';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { SPLIT_WIDTH } from '@/constants/layout';
import type { SignInProps } from '@/constants/onboarding';
import { BAR_TEXT_SCALE } from '@/constants/theme';

export function WelcomeScreen({ navigation }: SignInProps<'welcome'>): ReactNode {
  const { t } = useTranslation();
  const isPhone = useWindowDimensions().width < SPLIT_WIDTH;

  return (
    <SafeAreaView style={styles.desk}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.centred}>
        <View style={[styles.column, isPhone && styles.toThumb]}>
          <View style={styles.story}>
            <WelcomePicture />
            <Text
              variant="display"
              role="heading"
              maxFontSizeMultiplier={BAR_TEXT_SCALE}
              style={styles.name}
            >
              {t('account.welcome.name')}
            </Text>
            <Text tone="muted" style={styles.promise}>
              {t('account.welcome.promise')}
            </Text>
          </View>
          <Button
            label={t('account.create.title')}
            onPress={() => navigation.navigate('createHousehold')}
            style={styles.mainWay}
          />
          <Button
            kind="outline"
            label={t('account.code.invite.title')}
            onPress={() => navigation.navigate('join')}
            style={styles.mainWay}
          />
          <View style={styles.otherWays}>
            <Button
              kind="quiet"
              label={t('account.code.child.title')}
              onPress={() => navigation.navigate('childSignIn')}
            />
            <Button
              kind="quiet"
              label={t('account.code.recovery.title')}
              onPress={() => navigation.navigate('newPhone')}
            />
          </View>
        </View>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  desk: { flex: 1 },
  centred: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  column: { width: '100%', maxWidth: 430, gap: 12, padding: 24 },
  toThumb: { flexGrow: 1 },
  story: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: '2%', paddingVertical: 24 },
  name: { marginTop: 48, fontSize: 38, lineHeight: 46 },
  promise: { marginTop: 8, fontSize: 18, lineHeight: 25 },
  mainWay: { minHeight: 52 },
  otherWays: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
});
