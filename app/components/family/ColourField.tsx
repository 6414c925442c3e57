import { MEMBER_COLOURS, type MemberColour, type NameAndColour } from '@pencilled/core/members';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/form/Field';
import { Avatar } from '@/components/ui/Avatar';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Touchable } from '@/components/ui/Touchable';
import { themedStyles } from '@/hooks/use-theme';

interface Props {
  /** Its initial marks the chosen colour. */
  readonly name: string;
  /** Their initials mark the colours that they have taken. */
  readonly others?: readonly NameAndColour[];
  readonly value: MemberColour;
  readonly onChange: (colour: MemberColour) => void;
}

export function ColourField({ name, others = [], value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  function wearerOf(colour: MemberColour): string {
    if (colour === value) return name;
    return others.find((other) => other.colour === colour)?.displayName ?? '';
  }

  return (
    <Field label={t('family.profile.colour')}>
      <ButtonRow>
        {MEMBER_COLOURS.map((colour) => (
          <Touchable
            key={colour}
            role="radio"
            aria-label={t(`family.colours.${colour}`)}
            aria-checked={colour === value}
            onPress={() => onChange(colour)}
            style={[styles.swatch, colour === value && styles.chosen]}
          >
            <Avatar size={40} member={{ colour, displayName: wearerOf(colour) }} />
          </Touchable>
        ))}
      </ButtonRow>
    </Field>
  );
}

const useStyles = themedStyles((colours) => ({
  swatch: { padding: 4, borderWidth: 2, borderColor: colours.clear, borderRadius: '50%' },
  chosen: { borderColor: colours.text },
}));
