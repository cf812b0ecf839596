import { EDITING_LIMITS, FIGURE_TYPES } from '@medha/core/editing/wire';
import { useMutation } from '@tanstack/react-query';
import { getDocumentAsync } from 'expo-document-picker';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { editorApi } from '@/api/editor';
import { Figure } from '@/components/question/Figure';
import { Button, Field, Row } from '@/components/ui';
import { useFigureUri } from '@/hooks/editor/queries';
import { useLocale } from '@/i18n';
import { AppFailure } from '@/lib/failure';
import { pickedBytes } from '@/lib/pickedBytes';

import { useFieldError } from './FormFields';

export function FigureField(): ReactElement {
  const { t, failure } = useLocale();
  const { value, onChange } = useController({ name: 'figureId' }).field;
  const uri = useFigureUri(value);
  const fieldError = useFieldError('figureId');
  const upload = useMutation({
    async mutationFn(picked: Parameters<typeof pickedBytes>[0]) {
      if ((picked.size ?? 0) > EDITING_LIMITS.figureBytes) {
        throw new AppFailure('invalid', 'A picture may be at most 1 MB');
      }
      return editorApi.addFigure(await pickedBytes(picked));
    },
    onSuccess: (id) => onChange(id),
  });
  const pick = async (): Promise<void> => {
    const picked = (await getDocumentAsync({ type: FIGURE_TYPES, base64: false })).assets?.[0];
    if (picked) upload.mutate(picked);
  };
  const error = upload.error ? (upload.error.errors?.figure ?? failure(upload.error)) : fieldError;
  return (
    <Field label={t('editorField.figureId')} hint={t('editor.figureHint')} error={error}>
      {uri ? <Figure uri={uri} /> : null}
      <Row wrap>
        <Button
          compact
          variant="soft"
          icon={ImagePlus}
          label={t(value ? 'editor.replaceFigure' : 'editor.addFigure')}
          busy={upload.isPending}
          onPress={pick}
        />
        {value && (
          <Button
            compact
            variant="plain"
            label={t('editor.remove')}
            onPress={() => onChange(null)}
          />
        )}
      </Row>
    </Field>
  );
}
