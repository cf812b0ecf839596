import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { Saved } from '@medha/core/editing/wire';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { ZodMiniType } from 'zod/mini';

import { failureOf, type AppFailure } from '@/lib/failure';
import { isSame, mergeEdits } from '@/lib/mergeEdits';

import { useOwner } from '../useLocalQuery';
import { refreshEditor } from './queries';
import { keepUnsaved, readUnsaved, type Version } from './unsaved';
import { useShortcuts } from './useShortcuts';

const KEEP_AFTER_MS = 200;

interface FormSpec<Values, Body> {
  /** Names the record on this device, where what is typed is kept until it is saved. */
  name: string;
  /** The server's copy. A newer one is merged into what has been typed. */
  stored: Version<Values>;
  /** The server's own rules. */
  schema: ZodMiniType<Body>;
  toBody?: (values: Values) => object;
  save: (body: Body, revision: number | undefined, values: Values) => Promise<Saved>;
  onSaved: (saved: Saved, values: Values) => void;
}

export type Side = 'mine' | 'theirs';

export interface FormStatus {
  /** Something typed earlier, and never saved, is back in the form. */
  restored: boolean;
  discard: () => void;
  /** Another editor saved meanwhile. `clashes` are the fields that both changed. */
  conflict?: { clashes: string[]; showing: Side };
  showSide: (side: Side) => void;
  failure?: AppFailure;
  submit: () => void;
}

export interface EditorForm<Values extends FieldValues> extends FormStatus {
  form: UseFormReturn<Values>;
}

export function useEditorForm<Values extends FieldValues, Body extends object>(
  spec: FormSpec<Values, Body>,
): EditorForm<Values> {
  const { stored, schema, toBody = (values) => values } = spec;
  const name = `unsaved:${useOwner()}:${spec.name}`;
  const form = useForm<Values>({
    defaultValues: stored.values as DefaultValues<Values>,
    resolver: (values, context, options) =>
      standardSchemaResolver(schema as never)(toBody(values), context, options as never) as never,
  });
  const base = useRef(stored);
  const saving = useRef(false);
  const [restored, setRestored] = useState(false);
  const [failure, setFailure] = useState<AppFailure>();
  const [conflict, setConflict] = useState<{ clashes: string[]; showing: Side; hidden: Values }>();

  function keep(): Promise<void> {
    const values = form.getValues();
    return keepUnsaved(
      name,
      isSame(values, base.current.values) ? null : { base: base.current, values },
    );
  }

  const catchUp = useEffectEvent(() => {
    if (saving.current || (stored.revision ?? 0) <= (base.current.revision ?? 0)) return;
    const mine = form.getValues();
    const { merged, clashes } = mergeEdits(base.current.values, mine, stored.values);
    if (!isSame(mine, base.current.values) || failure?.kind === 'conflict') {
      setConflict({ clashes: clashes as string[], showing: 'mine', hidden: stored.values });
    }
    base.current = stored;
    setFailure(undefined);
    form.reset(merged);
  });
  useEffect(() => catchUp(), [stored.revision, failure]);

  const keepNow = useEffectEvent(keep);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    void readUnsaved<Values>(name).then((unsaved) => {
      if (!unsaved || !isSame(form.getValues(), base.current.values)) return;
      base.current = unsaved.base;
      form.reset(unsaved.values);
      setRestored(true);
      catchUp();
    });
    const unsubscribe = form.subscribe({
      formState: { values: true },
      callback() {
        timer ??= setTimeout(() => {
          timer = undefined;
          void keepNow();
        }, KEEP_AFTER_MS);
      },
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
      if (timer) void keepNow();
    };
  }, [form, name]);

  function startFrom(version: Version<Values>): void {
    base.current = version;
    setRestored(false);
    setConflict(undefined);
    setFailure(undefined);
  }

  async function send(body: unknown): Promise<void> {
    if (saving.current) return;
    saving.current = true;
    const values: Values = JSON.parse(JSON.stringify(form.getValues()));
    try {
      const saved = await spec.save(body as Body, base.current.revision, values);
      startFrom({ values, revision: saved.revision });
      // What was typed while a new record was being saved must not open the next new one.
      await (stored.revision ? keep() : keepUnsaved(name, null));
      spec.onSaved(saved, values);
    } catch (error) {
      const failed = failureOf(error);
      for (const [field, message] of Object.entries(failed.errors ?? {})) {
        form.setError(field as Path<Values>, { message }, { shouldFocus: true });
      }
      setFailure(failed);
    }
    saving.current = false;
    void refreshEditor();
  }

  function showSide(side: Side): void {
    if (!conflict || conflict.showing === side) return;
    const shown = { ...form.getValues() };
    const swapped = conflict.clashes.map((field) => [field, conflict.hidden[field]]);
    form.reset({ ...shown, ...Object.fromEntries(swapped) });
    setConflict({ ...conflict, showing: side, hidden: shown });
  }

  function discard(): void {
    startFrom(stored);
    form.reset(stored.values);
    void keep();
  }

  const submit = (): void => void form.handleSubmit(send)();
  useShortcuts({ 'Ctrl+Enter': submit });
  return { form, submit, restored, discard, conflict, showSide, failure };
}
