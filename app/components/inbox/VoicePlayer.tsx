import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Progress } from '@/components/capture/Progress';
import { Text } from '@/components/ui/Text';
import { RADIUS } from '@/constants/theme';
import { usePlayback } from '@/hooks/use-playback';
import { themedStyles } from '@/hooks/use-theme';
import type { Sound } from '@/services/device/voice';
import { formatDuration } from '@/utils/duration';

import { RoundButton } from './RoundButton';

export function VoicePlayer({ getSound }: { readonly getSound: () => Sound }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { state, seconds, duration, toggle } = usePlayback(getSound);
  const action = state === 'playing' ? 'pause' : 'play';
  const position = `${formatDuration(seconds)} / ${formatDuration(duration)}`;

  return (
    <View style={styles.player}>
      <RoundButton size={48} icon={action} label={t(`inbox.voice.${action}`)} onPress={toggle} />
      <View style={styles.track}>
        {state === 'failed' ? (
          <Text variant="secondary" tone="danger" role="alert">
            {t('inbox.voice.unplayable')}
          </Text>
        ) : (
          <Progress
            label={duration > 0 ? position : t('inbox.voice.listen')}
            share={duration > 0 ? seconds / duration : 0}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  player: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 12,
    paddingRight: 16,
    borderWidth: 1,
    borderColor: colours.line,
    borderRadius: RADIUS.chip,
  },
  track: { flex: 1 },
}));
