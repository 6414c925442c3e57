import {
  type NavigationProp,
  type RouteProp,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { SetupParams } from '@/constants/onboarding';
import { endSetup, useSetup } from '@/stores/setup-store';

interface Step {
  readonly header: { readonly title: string; readonly onBack?: () => void };
  /** After the last step, this opens the app. */
  readonly goOn: () => void;
}

export function useSetupStep(): Step {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<SetupParams>>();
  const steps = useSetup((setup) => setup.steps);
  const index = steps.indexOf(useRoute<RouteProp<SetupParams>>().name);
  const next = steps[index + 1];

  const title =
    steps.length > 1
      ? t('account.setup.step', { step: index + 1, steps: steps.length })
      : t('account.setup.onlyStep');
  return {
    header: { title, onBack: index > 0 ? navigation.goBack : undefined },
    goOn: next ? () => navigation.navigate(next) : () => void endSetup(),
  };
}
