import type { ReactElement } from 'react';

import { Notice } from '@/components/ui';
import { useLocale } from '@/i18n';
import type { AppFailure } from '@/lib/failure';

/** A form's failure that belongs to none of its fields. */
export function FormFailure({ error }: { error?: AppFailure | null }): ReactElement | null {
  const { failure } = useLocale();
  return error && !error.errors ? <Notice tone="wrong" message={failure(error)} /> : null;
}
