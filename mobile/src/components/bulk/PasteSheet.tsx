import { MAX_BULK_ROW_COUNT } from '@tabelou/contract';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { ScrollContent } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { createPastedRow, isRowChanged } from '@/lib/bulk/bulk-rows';
import { PasteError } from '@/lib/bulk/pasted-lines';
import { parsePastedRows } from '@/lib/bulk/pasted-rows';
import { resetBulkEntry, useBulkEntryStore } from '@/stores/bulk-entry-store';
import { openSheet } from '@/stores/sheet-store';
import { showToast } from '@/stores/toast-store';

function PasteSheet({ onClose }: { onClose(): void }): ReactNode {
  const [text, setText] = useState('');
  const [pasteError, setPasteError] = useState<PasteError>();

  function addRows(): void {
    const keptRows = useBulkEntryStore
      .getState()
      .rows.filter((row) => row.original ?? isRowChanged(row));
    try {
      const { rows, ignoredHeaders } = parsePastedRows(text, MAX_BULK_ROW_COUNT - keptRows.length);
      resetBulkEntry([...keptRows, ...rows.map(createPastedRow)]);
      if (ignoredHeaders.length > 0) {
        showToast(t('bulkEntry.ignoredColumns', { names: ignoredHeaders.join(', ') }));
      }
      onClose();
    } catch (error) {
      if (!(error instanceof PasteError)) throw error;
      setPasteError(error);
    }
  }

  return (
    <ScrollContent>
      <TextField
        label={t('bulkEntry.pasteLabel')}
        hint={t('bulkEntry.pasteHint')}
        placeholder={t('bulkEntry.pastePlaceholder')}
        multiline
        autoCorrect={false}
        value={text}
        onChangeText={setText}
      />
      {pasteError && (
        <Notice
          tone="danger"
          message={t(`bulkEntry.pasteErrors.${pasteError.code}`, { line: pasteError.lineNumber })}
        />
      )}
      <Button label={t('bulkEntry.addPasted')} onPress={addRows} />
    </ScrollContent>
  );
}

export function openPasteSheet(): void {
  void openSheet({
    title: t('bulkEntry.paste'),
    renderContent: (close) => <PasteSheet onClose={close} />,
  });
}
