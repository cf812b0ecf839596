import { REPORT_NOTE_LENGTH, REPORT_REASONS, type ReportReason } from '@medha/core/reports/report';
import MessageWarning from 'lucide-react-native/icons/message-square-warning';
import { useState, type ReactElement } from 'react';

import { Button, CheckRow, Column, Sheet, TextField } from '@/components/ui';
import { useFailureToast } from '@/hooks/useFailureToast';
import { useReport } from '@/hooks/useReport';
import { useLocale } from '@/i18n';
import { showToast } from '@/store/toast';

interface ReportSheetProps {
  questionId: string;
  visible: boolean;
  onClose: () => void;
}

function ReportSheet({ questionId, visible, onClose }: ReportSheetProps): ReactElement {
  const { t } = useLocale();
  const [reason, setReason] = useState<ReportReason>();
  const [note, setNote] = useState('');
  const report = useReport();
  const onError = useFailureToast();
  const onSuccess = (): void => {
    onClose();
    setReason(undefined);
    setNote('');
    showToast(t('report.thanks'));
  };
  const send = (
    <Button
      label={t('report.send')}
      disabled={!reason || (reason === 'other' && !note.trim())}
      busy={report.isPending}
      onPress={() => reason && report.mutate({ questionId, reason, note }, { onSuccess, onError })}
    />
  );
  return (
    <Sheet title={t('report.title')} visible={visible} onClose={onClose} footer={send}>
      <Column gap="none" role="radiogroup" aria-label={t('report.title')}>
        {REPORT_REASONS.map((each) => (
          <CheckRow
            key={each}
            role="radio"
            title={t(`report.${each}`)}
            value={each === reason}
            onChange={() => setReason(each)}
          />
        ))}
      </Column>
      <TextField
        multiline
        label={t('report.note')}
        hint={t('report.anonymous')}
        maxLength={REPORT_NOTE_LENGTH}
        value={note}
        onChangeText={setNote}
      />
    </Sheet>
  );
}

export function ReportButton({ questionId }: { questionId: string }): ReactElement {
  const { t } = useLocale();
  // Mounted from the first tap on: a long review pays nothing, and closing keeps what was typed.
  const [open, setOpen] = useState<boolean>();
  return (
    <>
      <Button
        compact
        variant="plain"
        icon={MessageWarning}
        label={t('report.title')}
        onPress={() => setOpen(true)}
      />
      {open !== undefined && (
        <ReportSheet
          key={questionId}
          questionId={questionId}
          visible={open}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
