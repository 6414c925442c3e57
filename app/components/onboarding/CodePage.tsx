import { normaliseCode } from '@pencilled/core/codes';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TextField } from '@/components/form/TextField';
import { Block } from '@/components/ui/Block';
import { Text } from '@/components/ui/Text';
import { BAR_TEXT_SCALE, TYPE } from '@/constants/theme';
import { failureText } from '@/utils/failure';

import { FormPage } from './FormPage';

interface Props {
  readonly kind: 'invite' | 'child' | 'recovery';
  /** Given for a short code. One of another length is not sent, so it costs no try. */
  readonly length?: number;
  readonly onSubmit: (code: string) => Promise<void>;
  readonly onBack: () => void;
}

/** Takes a code. A refused one stays in its field, with the reason beneath. */
export function CodePage({ kind, length, onSubmit, onBack }: Props): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();
  const sending = useMutation({
    mutationFn: (code: string) => onSubmit(code),
    onError: (failure) => setError(failureText(failure)),
  });

  function change(text: string): void {
    setTyped(text);
    setError(undefined);
  }

  function submit(): void {
    const code = normaliseCode(typed);
    const isWhole = length ? code.length === length : code !== '';
    setError(isWhole ? undefined : t(`account.code.${kind}.wrongLength`));
    if (isWhole && !sending.isPending) sending.mutate(code);
  }

  return (
    <FormPage
      title={t(`account.code.${kind}.title`)}
      heading={t(`account.code.${kind}.heading`)}
      actions={[{ label: t('common.continue'), isBusy: sending.isPending, onPress: submit }]}
      onBack={onBack}
    >
      <Block>
        <Text>{t(`account.code.${kind}.text`)}</Text>
        <TextField
          label={t(`account.code.${kind}.label`)}
          error={error}
          value={typed}
          onChangeText={change}
          onSubmitEditing={submit}
          autoFocus
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          inputMode={kind === 'child' ? 'numeric' : 'text'}
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
          style={length ? styles.shortCode : undefined}
        />
      </Block>
    </FormPage>
  );
}

const styles = StyleSheet.create({
  shortCode: {
    fontSize: TYPE.title.fontSize,
    fontWeight: TYPE.title.fontWeight,
    letterSpacing: 6,
    paddingVertical: 16,
    textAlign: 'center',
  },
});
