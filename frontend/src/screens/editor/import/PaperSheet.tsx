import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { type PaperDetails as Details, paperDetailsSchema } from '@medha/core/bank/paperRules';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { Button, Sheet } from '@/components/ui';
import { useLocale } from '@/i18n';

import { PaperDetails } from '../papers/PaperDetails';
import { paperBody, type PaperValues, paperValues } from '../papers/paperValues';

interface PaperSheetProps {
  initial?: Details;
  visible: boolean;
  onClose: () => void;
  onDone: (details: Details) => void;
}

export function PaperSheet({ initial, visible, onClose, onDone }: PaperSheetProps): ReactElement {
  const { t } = useLocale();
  const form = useForm<PaperValues, unknown, Details>({
    defaultValues: paperValues(initial),
    resolver: (values, context, options) =>
      standardSchemaResolver(paperDetailsSchema as never)(
        paperBody(values),
        context,
        options as never,
      ) as never,
  });
  const done = <Button label={t('common.done')} onPress={() => form.handleSubmit(onDone)()} />;
  return (
    <Sheet title={t('importing.paperDetails')} visible={visible} onClose={onClose} footer={done}>
      <FormProvider {...form}>
        <PaperDetails />
      </FormProvider>
    </Sheet>
  );
}
