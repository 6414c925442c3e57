import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';

import { useColours, useScheme } from '@/hooks/use-theme';

export function useNavigationTheme(): Theme {
  const base = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const { desk } = useColours();
  return { ...base, colors: { ...base.colors, background: desk } };
}
