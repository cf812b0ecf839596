import type { Saved } from '@medha/core/editing/wire';
import { router, type Href } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { editorApi } from '@/api/editor';
import { IconButton } from '@/components/ui';
import { useEditorAction } from '@/hooks/editor/queries';
import { useLocale } from '@/i18n';
import { goBack } from '@/lib/navigation';
import { confirm } from '@/store/confirmation';
import { showToast } from '@/store/toast';

/** In place of an id, opens an empty form. */
export const NEW = 'new';

export const openEditor = (place: string): void => router.push(`/editor/${place}` as Href);

export const AddButton = ({ label, place }: { label: string; place: string }): ReactElement => (
  <IconButton icon={Plus} variant="primary" label={label} onPress={() => openEditor(place)} />
);

export function DeleteButton({
  collection,
  record,
}: {
  collection: 'questions' | 'tips' | 'books';
  record: Saved;
}): ReactElement {
  const { t } = useLocale();
  const remove = useEditorAction(() => editorApi.remove(collection, record));
  const askFirst = async (): Promise<void> => {
    const question = {
      title: t('editor.deleteTitle'),
      confirmLabel: t('common.delete'),
      destructive: true,
    };
    if (await confirm(question)) remove.mutate(undefined, { onSuccess: goBack });
  };
  return <IconButton icon={Trash} color="wrong" label={t('common.delete')} onPress={askFirst} />;
}

/** The `onSaved` of a form that closes. */
export function useLeaveSaved(): () => void {
  const { t } = useLocale();
  return () => {
    showToast(t('editor.saved'));
    goBack();
  };
}

/** The record and revision that a save replaces, or undefined when it adds one. */
export const startedFrom = (
  id: string | undefined,
  revision: number | undefined,
): Saved | undefined => (id && revision ? { id, revision } : undefined);
