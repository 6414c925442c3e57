import type { EventAudience } from '@pencilled/core/events';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Choices } from '@/components/ui/Choices';
import { useChildren } from '@/hooks/use-snapshot';
import { useColours } from '@/hooks/use-theme';
import { toggled } from '@/utils/toggled';

interface Props {
  readonly value: EventAudience;
  readonly onChange: (value: EventAudience) => void;
}

const WHOLE_FAMILY = 'wholeFamily';

/** Some of the children or, in place of them, the whole family. */
export function AudienceChoices({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const colours = useColours();
  const children = useChildren();

  function choose(choice: string): void {
    if (choice === WHOLE_FAMILY) onChange({ wholeFamily: !value.wholeFamily, childIds: [] });
    else onChange({ wholeFamily: false, childIds: toggled(value.childIds, choice) });
  }

  return (
    <Choices
      role="checkbox"
      choices={[
        ...children.map(({ id, displayName, colour }) => ({
          value: id,
          label: displayName,
          colour,
        })),
        { value: WHOLE_FAMILY, label: t('common.wholeFamily'), colour: colours.wholeFamily },
      ]}
      chosen={value.wholeFamily ? [WHOLE_FAMILY] : value.childIds}
      onPress={choose}
    />
  );
}
