import { QueryClientProvider } from '@tanstack/react-query';
import { act, render } from '@testing-library/react-native';
import { useLocalSearchParams } from 'expo-router';

import { queryClient } from '@/hooks/queryClient';
import { LocaleContext, LOCALES } from '@/i18n';

export function show(Screen, params = {}, language = 'en') {
  useLocalSearchParams.mockReturnValue(params);
  render(
    <QueryClientProvider client={queryClient}>
      <LocaleContext value={LOCALES[language]}>
        <Screen />
      </LocaleContext>
    </QueryClientProvider>,
  );
}

export const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
